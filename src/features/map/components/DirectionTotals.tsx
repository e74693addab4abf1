import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirections, getSegmentsInDrivingOrder } from '../../../domain/roadOrder';
import { getSections, getTravelTotal } from '../../../domain/travelTimes';
import { SectionBar } from '../../../shared/components/SectionBar';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import {
  TotalCaveatPill,
  TotalDelayPill,
  TotalMinutes,
} from '../../../shared/components/TravelTotalParts';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { useNowMs } from '../../../shared/hooks/useNowMs';
import type { Section } from '../../../shared/types/traffic';
import { useStaticDataQuery, useTravelTimesQuery } from '../../../store/hooks/useRoadData';

interface DirectionTotalProps {
  destination: string;
  sections: Section[];
  isCompact: boolean;
}

function DirectionTotal({ destination, sections, isCompact }: DirectionTotalProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = getTravelTotal(sections);
  const hasCaveat = total.hasClosedSection || total.hasStaleSection;
  const pill = hasCaveat ? <TotalCaveatPill total={total} /> : <TotalDelayPill total={total} />;

  return (
    <Touchable
      onPress={() => navigation.navigate('TravelTimes')}
      style={[styles.total, isCompact && styles.column]}
    >
      <View style={styles.line}>
        <Text
          variant={isCompact ? 'captionStrong' : 'button'}
          numberOfLines={1}
          style={styles.destination}
        >
          {t(isCompact ? 'common.to' : 'common.towards', { destination })}
        </Text>
        {!isCompact && pill}
        <TotalMinutes total={total} size={isCompact ? 20 : 24} />
      </View>
      <SectionBar sections={sections} />
      {isCompact && hasCaveat && <View style={styles.line}>{pill}</View>}
    </Touchable>
  );
}

function TotalSkeleton({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <View style={[styles.total, isCompact && styles.column]}>
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.barSkeleton} />
    </View>
  );
}

/** Each direction's end-to-end time: one above the other, or side by side when compact. */
export function DirectionTotals({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { data: staticData, isError: hasRoadFailed } = useStaticDataQuery();
  const { data: travelTimes = [], isPending } = useTravelTimesQuery();
  const nowMs = useNowMs();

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
  return (
    <View style={isCompact && styles.columns}>
      {getDirections(segments).map(direction => (
        <DirectionTotal
          key={direction}
          destination={road.destinations[direction]}
          sections={getSections(getSegmentsInDrivingOrder(segments, direction), travelTimes, nowMs)}
          isCompact={isCompact}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  total: { minHeight: MIN_TOUCH_TARGET_DP, gap: 6, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  destination: { flex: 1 },
  titleSkeleton: { width: '45%', height: 16, marginVertical: 6 },
  barSkeleton: { height: 8 },
});
