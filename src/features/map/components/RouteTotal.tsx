import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTravelTotal } from '../../../domain/travelTimes';
import { SectionBar } from '../../../shared/components/SectionBar';
import { Skeleton } from '../../../shared/components/Skeleton';
import { MAX_NARROW_FONT_SCALE, Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import {
  isTotalEstimated,
  TotalDelayPill,
  TotalEstimateText,
  TotalMinutes,
} from '../../../shared/components/TravelTotalParts';
import { MIN_TOUCH_TARGET_DP, numberSizes, spacing } from '../../../shared/constants/theme';
import type { RoadSection } from '../../../shared/types/traffic';

interface RouteTotalProps {
  destination: string;
  sections: RoadSection[];
  onPress: () => void;
}

export function RouteTotalRow({ destination, sections, onPress }: RouteTotalProps): ReactElement {
  const { t } = useTranslation();
  const total = getTravelTotal(sections);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text variant="button" style={styles.fill}>
          {t('common.towards', { destination })}
        </Text>
        <TotalDelayPill total={total} />
        <TotalMinutes total={total} size={numberSizes.md} />
      </View>
      <View style={styles.line}>
        <View style={styles.fill}>
          <SectionBar sections={sections} />
        </View>
        <TotalEstimateText total={total} />
      </View>
    </Touchable>
  );
}

/** Half as wide as a row, so the note on an estimated total replaces the bar. */
export function RouteTotalColumn({
  destination,
  sections,
  onPress,
}: RouteTotalProps): ReactElement {
  const { t } = useTranslation();
  const total = getTravelTotal(sections);

  return (
    <Touchable onPress={onPress} style={styles.column}>
      <View style={[styles.line, styles.titleLine]}>
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
          style={styles.fill}
        >
          {t('common.to', { destination })}
        </Text>
        <TotalMinutes total={total} size={numberSizes.sm} />
      </View>
      <View style={[styles.line, styles.pillLine]}>
        <View style={styles.fill}>
          {isTotalEstimated(total) ? (
            <TotalEstimateText total={total} />
          ) : (
            <View style={styles.columnBar}>
              <SectionBar sections={sections} />
            </View>
          )}
        </View>
        <TotalDelayPill total={total} />
      </View>
    </Touchable>
  );
}

export function RouteTotalSkeleton({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.barSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'space-between' },
  row: { minHeight: MIN_TOUCH_TARGET_DP, gap: spacing.xs, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleLine: { flexGrow: 1 },
  pillLine: { minHeight: 27, gap: spacing.xxs },
  columnBar: { marginRight: spacing.xs },
  fill: { flex: 1 },
  titleSkeleton: { width: '45%', height: 16, marginVertical: spacing.xs },
  barSkeleton: { height: 8 },
});
