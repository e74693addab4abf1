import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getKmSign } from '../../../../domain/roadOrder';
import { useSettings } from '../../../../hooks/useAppStore';
import { useServerNowMs } from '../../../../hooks/useServerNowMs';
import type { Checkpoint, StaticData } from '../../../../shared/api/types';
import { Notice } from '../../../../shared/components/Notice';
import { SpeedLimitSign } from '../../../../shared/components/SpeedLimitSign';
import { type Stat, StatRow } from '../../../../shared/components/StatRow';
import { Text } from '../../../../shared/components/Text';
import { METRES_PER_KM } from '../../../../shared/constants/units';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { getZoneLengthKm } from '../../utils/itemContext';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type SheetContentProps } from './DetailHeader';

function useCheckpointStats(checkpoint: Checkpoint, staticData: StaticData): Stat[] {
  const { t } = useTranslation();
  const { formatDistance, formatKm, formatNumber, formatTimeOrDate } = useFormatter();
  const nowMs = useServerNowMs();
  const { km, limitKmh, activeTo, direction } = checkpoint;

  const stats: Stat[] = [
    { icon: 'map-marker', value: formatKm(km), label: t('map.stat.km') },
    { icon: 'speedometer', value: formatNumber(limitKmh), label: t('map.stat.limit') },
  ];
  const kmSign = getKmSign(staticData.segments, direction);
  const zoneLengthKm = getZoneLengthKm(checkpoint, staticData.checkpoints, kmSign);
  if (zoneLengthKm !== undefined) {
    const value = formatDistance(zoneLengthKm * METRES_PER_KM);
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
  const sectionLabel = useSectionLabel(staticData, checkpoint);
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
