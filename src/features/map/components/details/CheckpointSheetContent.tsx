import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findZone } from '../../../../domain/alerts/zones';
import { getRoadNetwork } from '../../../../domain/road/network';
import { useSettings } from '../../../../hooks/useAppStore';
import { useServerNowMs } from '../../../../hooks/useServerNowMs';
import type { Checkpoint, StaticData } from '../../../../shared/api/types';
import { Notice } from '../../../../shared/components/Notice';
import { SpeedLimitSign } from '../../../../shared/components/SpeedLimitSign';
import { type Stat, StatRow } from '../../../../shared/components/StatRow';
import { Text } from '../../../../shared/components/Text';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type SheetContentProps } from './DetailHeader';

function useCheckpointStats(checkpoint: Checkpoint, staticData: StaticData): Stat[] {
  const { t } = useTranslation();
  const { formatDistance, formatKm, formatNumber, formatTimeOrDate } = useFormatter();
  const nowMs = useServerNowMs();
  const { km, limitKmh, activeTo } = checkpoint;

  const stats: Stat[] = [
    { icon: 'map-marker', value: formatKm(km), label: t('map.stat.km') },
    { icon: 'speedometer', value: formatNumber(limitKmh), label: t('map.stat.limit') },
  ];
  const zone = findZone(getRoadNetwork(staticData.segments), staticData.checkpoints, checkpoint);
  if (zone) {
    const value = formatDistance(zone.endM - zone.startM);
    stats.push({ icon: 'map-marker-distance', value, label: t('map.stat.zoneLength') });
  }
  if (activeTo !== null) {
    const value = formatTimeOrDate(activeTo, nowMs);
    stats.push({ icon: 'clock-outline', value, label: t('map.stat.until') });
  }
  return stats;
}

export function CheckpointSheetContent({
  checkpoint,
  staticData,
  onClose,
}: SheetContentProps & { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const sectionLabel = useSectionLabel(staticData, {
    ...checkpoint,
    startKm: checkpoint.km,
    endKm: checkpoint.km,
  });
  const stats = useCheckpointStats(checkpoint, staticData);
  const mobileAlerts = useSettings(settings => settings.mobileAlerts);

  return (
    <>
      <DetailHeader
        icon={<SpeedLimitSign limitKmh={checkpoint.limitKmh} size={DETAIL_ICON_SIZE_DP} />}
        title={t(`common.checkpointKind.${checkpoint.kind}`)}
        subtitle={sectionLabel}
        onClose={onClose}
      />
      <Text>{t(`map.checkpoint.${checkpoint.kind}`)}</Text>
      <StatRow stats={stats} />
      {checkpoint.kind === 'mobile' && !mobileAlerts && (
        <Notice icon="bell-off" message={t('map.checkpoint.mobileAlertsOff')} />
      )}
    </>
  );
}
