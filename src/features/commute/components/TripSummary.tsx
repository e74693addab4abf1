import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isActiveDuringTrip, isBlockingClosure } from '../../../domain/commute';
import { getRoadNetwork } from '../../../domain/road/network';
import type { CommuteSummary } from '../../../hooks/useCommute';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { StaticData } from '../../../shared/api/types';
import { Notice } from '../../../shared/components/Notice';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { colors, spacing } from '../../../shared/constants/theme';
import { MINUTE_MS } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { PlannedEventsFailure } from '../../events/components/PlannedEventsFailure';
import { useTripEvents } from '../hooks/useTripEvents';
import { CommuteCard } from './CommuteCard';
import { TripEventList } from './TripEventList';
import { UsualTimesCard } from './UsualTimesCard';

interface TripSummaryProps {
  commute: CommuteSummary;
  staticData: StaticData;
}

/** The trip's time, usual times and events. */
export function TripSummary({ commute, staticData }: TripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const nowMs = useServerNowMs();
  const { activeEvents, planned } = useTripEvents(commute);
  const { minutes, hasClosedSection } = commute.total;

  const activeClosures = activeEvents.filter(isBlockingClosure);
  const plannedClosures = planned.events.filter(isBlockingClosure);
  const isBlocked =
    hasClosedSection ||
    activeClosures.length > 0 ||
    plannedClosures.some(closure => isActiveDuringTrip(closure, nowMs, minutes ?? 0));
  const arrival =
    minutes === null || isBlocked
      ? undefined
      : t('commute.arrival', { time: formatTime(nowMs + minutes * MINUTE_MS) });

  return (
    <View style={styles.summary}>
      {isBlocked && (
        <Notice icon="minus-circle" color={colors.closed} message={t('commute.blocked')} />
      )}
      <CommuteCard commute={commute} details={arrival} />
      <UsualTimesCard
        commute={commute}
        closures={[...activeClosures, ...plannedClosures]}
        timeZone={staticData.road.timeZone}
      />
      <SectionLabel>{t('commute.onYourTrip')}</SectionLabel>
      <TripEventList
        network={getRoadNetwork(staticData.segments)}
        commute={commute}
        activeEvents={activeEvents}
        planned={planned}
      />
      <PlannedEventsFailure planned={planned} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
