import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirections, getSegmentsInDrivingOrder } from '../../../domain/roadOrder';
import { getSections, getTravelTotal } from '../../../domain/travelTimes';
import { useStaticDataQuery, useTravelTimesQuery } from '../../../hooks/useRoadData';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import { SectionBar } from '../../../shared/components/SectionBar';
import { Skeleton } from '../../../shared/components/Skeleton';
import { MAX_NARROW_FONT_SCALE, Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import {
  isTotalEstimated,
  TotalMinutes,
  TotalPills,
} from '../../../shared/components/TravelTotalParts';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import type { RoadSection } from '../../../shared/types/traffic';

interface TotalProps {
  destination: string;
  sections: RoadSection[];
  onPress: () => void;
}

function TotalRow({ destination, sections, onPress }: TotalProps): ReactElement {
  const { t } = useTranslation();
  const total = getTravelTotal(sections);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text variant="button" numberOfLines={1} style={styles.fill}>
          {t('common.towards', { destination })}
        </Text>
        <TotalPills total={total} />
        <TotalMinutes total={total} size={24} />
      </View>
      <SectionBar sections={sections} />
    </Touchable>
  );
}

/** Half as wide as a row. A caveat takes the place of the bar and the delay. */
function TotalColumn({ destination, sections, onPress }: TotalProps): ReactElement {
  const { t } = useTranslation();
  const total = getTravelTotal(sections);

  return (
    <Touchable onPress={onPress} style={styles.column}>
      <View style={styles.line}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
          adjustsFontSizeToFit
          style={styles.fill}
        >
          {t('common.to', { destination })}
        </Text>
        <TotalMinutes total={total} size={20} />
      </View>
      <View style={[styles.line, styles.pillLine]}>
        {!isTotalEstimated(total) && (
          <View style={styles.fill}>
            <SectionBar sections={sections} />
          </View>
        )}
        <TotalPills total={total} />
      </View>
    </Touchable>
  );
}

function TotalSkeleton({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.barSkeleton} />
    </View>
  );
}

/** Each direction's end-to-end time: one above the other, or side by side when compact. */
export function DirectionTotals({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { data: staticData, isError: hasRoadFailed } = useStaticDataQuery();
  const { data: travelTimes = [], isPending } = useTravelTimesQuery();
  const nowMs = useServerNowMs();
  const navigation = useNavigation();

  if (!staticData && hasRoadFailed) {
    return null;
  }
  if (!staticData || isPending) {
    return (
      <View aria-hidden style={isCompact && styles.columns}>
        <TotalSkeleton isCompact={isCompact} />
        <TotalSkeleton isCompact={isCompact} />
      </View>
    );
  }
  const { road, segments } = staticData;
  const Total = isCompact ? TotalColumn : TotalRow;
  return (
    <View style={isCompact && styles.columns}>
      {getDirections(segments).map(direction => (
        <Total
          key={direction}
          destination={road.destinations[direction]}
          sections={getSections(getSegmentsInDrivingOrder(segments, direction), travelTimes, nowMs)}
          onPress={() => navigation.navigate('TravelTimes')}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, minHeight: MIN_TOUCH_TARGET_DP },
  row: { minHeight: MIN_TOUCH_TARGET_DP, gap: 6, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pillLine: { minHeight: 27 },
  fill: { flex: 1 },
  titleSkeleton: { width: '45%', height: 16, marginVertical: 6 },
  barSkeleton: { height: 8 },
});
