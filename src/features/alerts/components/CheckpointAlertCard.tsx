import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckpointAlert } from '../../../domain/alerts/types';
import { isAboveLimit } from '../../../domain/tracking/vehicleState';
import { useTracking } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { SpeedLimitSign } from '../../../shared/components/SpeedLimitSign';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { TrackingState } from '../../../store/trackingStore';
import { useBranchLabel } from '../hooks/useBranchLabel';
import { useDistanceAhead } from '../hooks/useDistanceAhead';
import { type AlertCardLayout, getProgress } from './alertCardContent';
import { AlertCardFrame } from './AlertCardFrame';

function getAdvice(tracking: TrackingState, limitKmh: number, t: TFunction): string {
  const { position, averageSpeedZone: zone } = tracking;
  if (zone?.averageKmh && isAboveLimit(zone.averageKmh, zone.limitKmh)) {
    return t('alerts.averageTooHigh', { average: Math.round(zone.averageKmh) });
  }
  return t(
    isAboveLimit(position?.speedKmh ?? 0, limitKmh) ? 'alerts.slowDown' : 'alerts.keepSpeed',
  );
}

interface CheckpointAlertCardProps {
  alert: CheckpointAlert;
  layout: AlertCardLayout;
}

export function CheckpointAlertCard({ alert, layout }: CheckpointAlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { getDistanceQuantity } = useDistanceAhead();
  const { driving } = useRuntime();
  const { kind, limitKmh } = alert.checkpoint;
  const advice = useTracking(tracking => getAdvice(tracking, limitKmh, t));
  const branchLabel = useBranchLabel(alert.checkpoint);
  const title = t(`common.checkpointKind.${kind}`);

  return (
    <AlertCardFrame
      layout={layout}
      backgroundColor={colors.danger}
      color={colors.white}
      renderSymbol={sizeDp => <SpeedLimitSign limitKmh={limitKmh} size={sizeDp} />}
      title={title}
      figure={getDistanceQuantity(alert.distanceM)}
      branchLabel={branchLabel}
      advice={advice}
      announcement={t('alerts.checkpointAnnouncement', {
        subject: title,
        distance: formatDistance(alert.distanceM),
        limit: limitKmh,
      })}
      progress={getProgress(alert)}
      onDismiss={driving.dismissCheckpointAlert}
    />
  );
}
