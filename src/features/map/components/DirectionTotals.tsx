import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRoadNetwork } from '../../../domain/road/network';
import { getDestination } from '../../../domain/roadLabels';
import { selectSections } from '../../../domain/travelTimes';
import { useSections, useStaticDataQuery, useTravelTimesQuery } from '../../../hooks/useRoadData';
import { useSelectedRoutes } from '../../../hooks/useSelectedRoutes';
import type { StaticData } from '../../../shared/api/types';
import { spacing } from '../../../shared/constants/theme';
import { RouteTotalColumn, RouteTotalRow, RouteTotalSkeleton } from './RouteTotal';

function RouteTotals({
  staticData,
  isCompact,
}: {
  staticData: StaticData;
  isCompact: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const sections = useSections();
  const routes = useSelectedRoutes(getRoadNetwork(staticData.segments));
  const RouteTotal = isCompact ? RouteTotalColumn : RouteTotalRow;

  return (
    <View style={isCompact && styles.columns}>
      {routes.map(route => (
        <RouteTotal
          key={route.direction}
          destination={getDestination(staticData.road, route)}
          sections={selectSections(sections, route.spans)}
          onPress={() => navigation.navigate('TravelTimes', { direction: route.direction })}
        />
      ))}
    </View>
  );
}

/** Each direction's end-to-end time: one above the other, or side by side when compact. */
export function DirectionTotals({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { data: staticData, isError: hasRoadFailed } = useStaticDataQuery();
  const { isPending } = useTravelTimesQuery();

  if (!staticData && hasRoadFailed) {
    return null;
  }
  if (!staticData || isPending) {
    return (
      <View aria-hidden style={isCompact && styles.columns}>
        <RouteTotalSkeleton isCompact={isCompact} />
        <RouteTotalSkeleton isCompact={isCompact} />
      </View>
    );
  }
  return <RouteTotals staticData={staticData} isCompact={isCompact} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
});
