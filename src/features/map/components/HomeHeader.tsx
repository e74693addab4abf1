import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useQueryStatus } from '../../../hooks/useQueryStatus';
import {
  useEventsQuery,
  useStaticDataQuery,
  useTravelTimesQuery,
} from '../../../hooks/useRoadData';
import { LastUpdatedBadge } from '../../../shared/components/LastUpdatedBadge';
import { mapColors, spacing, withOpacity } from '../../../shared/constants/theme';
import { EventBanner } from './EventBanner';
import { LimitationBanner } from './LimitationBanner';
import { OpenRescueBanner } from './OpenRescueBanner';

const SCRIM_COLOR = withOpacity(mapColors.land, 0.85);

interface HomeHeaderProps {
  /** Hides the secondary banners, to leave more of the map visible. */
  isSheetOpen: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function HomeHeader({ isSheetOpen, onLayout }: HomeHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const staticDataQuery = useStaticDataQuery();
  const isRoadEmpty = staticDataQuery.data?.segments.length === 0;
  const queries = [staticDataQuery, useEventsQuery(), useTravelTimesQuery()];
  // Whatever has loaded is on screen, so its age counts even while another query has no data.
  const loadedQueries = queries.filter(query => query.data !== undefined);
  const { isLive, updatedAtMs } = useQueryStatus(loadedQueries);

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      {!isRoadEmpty && <EventBanner isLive={isLive} />}
      {!isSheetOpen && <OpenRescueBanner />}
      {!isSheetOpen && <LimitationBanner />}
      {loadedQueries.length > 0 && !isLive && <LastUpdatedBadge updatedAtMs={updatedAtMs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none', gap: spacing.xs, paddingHorizontal: spacing.lg },
  /** Keeps the map's labels from mixing with the clock and the status icons. */
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: SCRIM_COLOR,
    boxShadow: `0 0 20px 14px ${SCRIM_COLOR}`,
  },
});
