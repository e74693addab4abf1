import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findBetterDeparture } from '../../../domain/usualDepartures';
import type { CommuteSummary } from '../../../hooks/useCommute';
import type { TrafficEvent } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Notice } from '../../../shared/components/Notice';
import { Skeleton } from '../../../shared/components/Skeleton';
import { Text } from '../../../shared/components/Text';
import { isTotalEstimated } from '../../../shared/components/TravelTotalParts';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { getZonedTime } from '../../../shared/utils/zonedTime';
import { useUsualDepartures } from '../hooks/useUsualDepartures';
import { DepartureChart } from './DepartureChart';

interface UsualTimesCardProps {
  commute: CommuteSummary;
  /** Those that block the trip, active or planned. */
  closures: TrafficEvent[];
  timeZone: string;
}

export function UsualTimesCard({ commute, closures, timeZone }: UsualTimesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { nowMs, departures, phase, hasAllDays, retry } = useUsualDepartures(commute, timeZone);
  const liveMinutes = isTotalEstimated(commute.total) ? null : commute.total.minutes;
  // A closed section has no time to compare with, and may have no event that says when it reopens.
  const betterDeparture = commute.total.hasClosedSection
    ? undefined
    : findBetterDeparture({ departures, nowMs, liveMinutes, closures });
  const weekday = formatDate(getZonedTime(nowMs, timeZone).date, 'dddd');

  function formatAdvice(): string {
    if (betterDeparture) {
      return t('commute.usual.leaveLater', {
        time: formatTime(betterDeparture.timeMs),
        minutes: betterDeparture.savedMinutes,
      });
    }
    const hasGap = departures.some(({ timeMs, minutes }) => timeMs >= nowMs && minutes === null);
    return t(hasGap && hasAllDays ? 'commute.usual.partialHistory' : 'commute.usual.byDeparture');
  }

  function renderContent(): ReactElement {
    if (phase === 'loading') {
      return <Skeleton style={styles.skeleton} />;
    }
    if (phase === 'failed') {
      return (
        <Notice
          message={t('commute.usual.failed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      );
    }
    if (departures.every(({ minutes }) => minutes === null)) {
      return <Notice icon="chart-bar" color={colors.info} message={t('commute.usual.noHistory')} />;
    }
    return (
      <>
        <Text variant="note" color={betterDeparture ? colors.text : colors.textSecondary}>
          {formatAdvice()}
        </Text>
        <DepartureChart
          departures={departures}
          nowMs={nowMs}
          betterDepartureMs={betterDeparture?.timeMs}
        />
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="button">
        {t('commute.usual.title', { weekday })}
      </Text>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  skeleton: { height: 166 },
});
