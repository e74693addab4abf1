import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeEventAhead,
  getHazardAdvice,
  getHazardName,
  getHazardSentences,
} from '../../../domain/alerts/alertLabels';
import { isWrongWayAlert } from '../../../domain/alerts/hazardAlerts';
import type { HazardAlert } from '../../../domain/alerts/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { IconCircle } from '../../../shared/components/IconCircle';
import { EVENT_APPEARANCES, getEventAppearance } from '../../../shared/constants/eventAppearance';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useBranchLabel } from '../hooks/useBranchLabel';
import { useDistanceAhead } from '../hooks/useDistanceAhead';
import { type AlertCardContent, type AlertCardLayout, getProgress } from './alertCardContent';
import { AlertCardFrame } from './AlertCardFrame';

type Headline = Pick<AlertCardContent, 'title' | 'figure'>;

/** The figure is always the title's own distance, or the delay. */
function useHeadline(alert: HazardAlert): Headline {
  const { t } = useTranslation();
  const { getDistanceQuantity, formatDistance } = useDistanceAhead();
  const { subject, precedingEvent, delayMinutes } = alert;

  if (!subject || delayMinutes !== null) {
    return {
      title: subject ? describeEventAhead(subject, t, formatDistance) : t('alerts.slowTraffic'),
      figure: { value: `+${Math.round(delayMinutes ?? 0)}`, unit: t('common.minutesUnit') },
    };
  }
  const name = getHazardName(subject, t);
  const distanceM = precedingEvent ? alert.distanceM : subject.distanceM;
  const title = precedingEvent
    ? t('alerts.sequence', {
        first: getHazardName({ event: precedingEvent }, t),
        second: name.toLowerCase(),
      })
    : name;
  return {
    title,
    figure: distanceM === 0 ? { value: t('common.now') } : getDistanceQuantity(distanceM),
  };
}

function useAdvice(alert: HazardAlert): Pick<AlertCardContent, 'adviceCaption' | 'advice'> {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceAhead();
  if (alert.lastExitName !== null) {
    const adviceCaption = t('alerts.lastExit', { distance: formatDistance(alert.distanceM) });
    return { adviceCaption, advice: alert.lastExitName };
  }
  return { advice: alert.subject ? getHazardAdvice(alert.subject, t) : '' };
}

interface HazardAlertCardProps {
  alert: HazardAlert;
  layout: AlertCardLayout;
}

export function HazardAlertCard({ alert, layout }: HazardAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { driving } = useRuntime();
  const headline = useHeadline(alert);
  const advice = useAdvice(alert);
  const branchLabel = useBranchLabel(alert.location);
  const { icon } = alert.subject
    ? getEventAppearance(alert.subject.event)
    : EVENT_APPEARANCES.queue;
  const isCritical = isWrongWayAlert(alert);
  const color = isCritical ? colors.white : colors.onAccent;

  return (
    <AlertCardFrame
      {...headline}
      {...advice}
      layout={layout}
      backgroundColor={isCritical ? colors.danger : colors.warning}
      color={color}
      renderSymbol={sizeDp => <IconCircle name={icon} color={color} size={sizeDp} />}
      branchLabel={branchLabel}
      announcement={getHazardSentences(alert, t, formatDistance).join('. ')}
      progress={getProgress(alert)}
      onDismiss={driving.dismissHazardAlert}
    />
  );
}
