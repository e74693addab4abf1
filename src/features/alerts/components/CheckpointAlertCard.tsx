import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckpointAlert } from '../../../domain/alerts/types';
import { useTracking } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { SpeedLimitSign } from '../../../shared/components/SpeedLimitSign';
import { colors } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { ALERT_SYMBOL_SIZE_DP, AlertCardFrame } from './AlertCardFrame';

export function CheckpointAlertCard({ alert }: { alert: CheckpointAlert }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { driving } = useRuntime();
  const { kind, limitKmh } = alert.checkpoint;
  const isOverLimit = useTracking(({ position }) => Math.round(position?.speedKmh ?? 0) > limitKmh);
  const title = t(`common.checkpointKind.${kind}`);

  return (
    <AlertCardFrame
      backgroundColor={colors.danger}
      color={colors.white}
      symbol={<SpeedLimitSign limitKmh={limitKmh} size={ALERT_SYMBOL_SIZE_DP} />}
      title={title}
      advice={t(isOverLimit ? 'alerts.slowDown' : 'alerts.keepSpeed')}
      announcement={t('alerts.checkpointAnnouncement', {
        kind: title,
        distance: formatDistance(alert.initialDistanceM),
        limit: limitKmh,
      })}
      distanceM={alert.distanceM}
      initialDistanceM={alert.initialDistanceM}
      onDismiss={driving.dismissCheckpointAlert}
    />
  );
}
