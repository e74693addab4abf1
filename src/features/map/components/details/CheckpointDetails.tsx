import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getKmSign } from '../../../../domain/roadOrder';
import type { Checkpoint, StaticData } from '../../../../shared/api/types';
import { Notice } from '../../../../shared/components/Notice';
import { SpeedLimitSign } from '../../../../shared/components/SpeedLimitSign';
import { Text } from '../../../../shared/components/Text';
import { METRES_PER_KM } from '../../../../shared/constants/units';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { useNowMs } from '../../../../shared/hooks/useNowMs';
import { useSettings } from '../../../../store/hooks/useAppStore';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { getZoneLengthKm } from '../../utils/itemContext';
import { DetailFigures, type Figure } from './DetailFigures';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type DetailsProps } from './DetailHeader';

function useCheckpointFigures(checkpoint: Checkpoint, staticData: StaticData): Figure[] {
  const { t } = useTranslation();
  const { formatDistance, formatKm, formatNumber, formatTimeOrDate } = useFormatter();
  const nowMs = useNowMs();
  const { km, limitKmh, activeTo, direction } = checkpoint;

  const figures: Figure[] = [
    { icon: 'map-marker', value: formatKm(km), label: t('map.figure.km') },
    { icon: 'speedometer', value: formatNumber(limitKmh), label: t('map.figure.limit') },
  ];
  const kmSign = getKmSign(staticData.segments, direction);
  const zoneLengthKm = getZoneLengthKm(checkpoint, staticData.checkpoints, kmSign);
  if (zoneLengthKm !== undefined) {
    const value = formatDistance(zoneLengthKm * METRES_PER_KM);
    figures.push({ icon: 'map-marker-distance', value, label: t('map.figure.zoneLength') });
  }
  if (activeTo !== null) {
    const value = formatTimeOrDate(activeTo, nowMs);
    figures.push({ icon: 'clock-outline', value, label: t('map.figure.until') });
  }
  return figures;
}

export function CheckpointDetails({
  checkpoint,
  staticData,
  onClose,
}: DetailsProps & { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const sectionLabel = useSectionLabel(staticData, checkpoint);
  const figures = useCheckpointFigures(checkpoint, staticData);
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
      <DetailFigures figures={figures} />
      {checkpoint.kind === 'mobile' && !mobileAlerts && (
        <Notice icon="bell-off" message={t('map.checkpoint.mobileAlertsOff')} />
      )}
    </>
  );
}
