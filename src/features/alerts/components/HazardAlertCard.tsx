import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HazardAlert } from '../../../domain/alerts/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { IconCircle } from '../../../shared/components/IconCircle';
import { colors } from '../../../shared/constants/theme';
import { EVENT_APPEARANCES } from '../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { ALERT_SYMBOL_SIZE_DP, AlertCardFrame } from './AlertCardFrame';

export function HazardAlertCard({ alert }: { alert: HazardAlert }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { driving } = useRuntime();
  const { event, exitName } = alert;
  const title = t(`common.eventType.${event.type}`);
  const advice =
    exitName === null ? t('alerts.beReady') : t('alerts.exitAt', { junction: exitName });

  return (
    <AlertCardFrame
      backgroundColor={colors.warning}
      color={colors.onAccent}
      symbol={
        <IconCircle
          name={EVENT_APPEARANCES[event.type].icon}
          color={colors.onAccent}
          size={ALERT_SYMBOL_SIZE_DP}
        />
      }
      title={t('alerts.hazardAhead', { type: title })}
      advice={advice}
      announcement={t('alerts.hazardAnnouncement', {
        title,
        distance: formatDistance(alert.initialDistanceM),
        advice,
      })}
      distanceM={alert.distanceM}
      initialDistanceM={alert.initialDistanceM}
      onDismiss={driving.dismissHazardAlert}
    />
  );
}
