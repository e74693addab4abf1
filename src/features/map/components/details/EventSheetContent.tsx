import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getKmSign } from '../../../../domain/roadOrder';
import { getTravelTotal } from '../../../../domain/travelTimes';
import { useSections } from '../../../../hooks/useRoadData';
import { useServerNowMs } from '../../../../hooks/useServerNowMs';
import type { TrafficEvent } from '../../../../shared/api/types';
import { IconCircle } from '../../../../shared/components/IconCircle';
import { type Stat, StatRow } from '../../../../shared/components/StatRow';
import { Text } from '../../../../shared/components/Text';
import { colors } from '../../../../shared/constants/theme';
import { EVENT_APPEARANCES } from '../../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import type { RoadSection } from '../../../../shared/types/traffic';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { findNearestCamera, getEventSections } from '../../utils/itemContext';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type SheetContentProps } from './DetailHeader';
import { NearestCameraRow } from './NearestCameraRow';

function useDelayText(sections: RoadSection[]): string {
  const { t } = useTranslation();
  const total = getTravelTotal(sections);
  if (total.hasClosedSection) {
    return t('common.sectionState.closed');
  }
  if (total.hasStaleSection || total.minutes === null) {
    return t('common.notAvailable');
  }
  const minutes = Math.round(total.delayMinutes);
  return minutes > 0 ? t('common.delay', { minutes }) : t('map.event.noDelay');
}

export function EventSheetContent({
  event,
  staticData,
  onClose,
}: SheetContentProps & { event: TrafficEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatKmRange, formatTimeOrDate } = useFormatter();
  const nowMs = useServerNowMs();
  const kmSign = getKmSign(staticData.segments, event.direction);
  const sections = getEventSections(useSections(), event, kmSign);
  const delayText = useDelayText(sections);
  const start = { direction: event.direction, km: event.startKm };
  const sectionLabel = useSectionLabel(staticData, start, sections.at(-1)?.segment);

  const { icon, color } = EVENT_APPEARANCES[event.type];
  const camera = findNearestCamera(staticData.cameras, start);
  const stats: Stat[] = [
    {
      icon: 'map-marker-distance',
      value: formatKmRange(event.startKm, event.endKm),
      label: t('map.stat.km'),
    },
    {
      icon: 'clock-outline',
      value: formatTimeOrDate(event.startedAt, nowMs),
      label: t('map.stat.since'),
    },
    { icon: 'timer-sand', value: delayText, label: t('map.stat.delay') },
  ];

  return (
    <>
      <DetailHeader
        icon={<IconCircle name={icon} color={color} size={DETAIL_ICON_SIZE_DP} />}
        title={t(`common.eventType.${event.type}`)}
        subtitle={sectionLabel}
        onClose={onClose}
      />
      {event.description !== '' && <Text>{event.description}</Text>}
      {event.endsAt !== null && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('map.event.endsAt', { time: formatDateTime(event.endsAt, nowMs) })}
        </Text>
      )}
      <StatRow stats={stats} />
      {camera && <NearestCameraRow camera={camera} />}
    </>
  );
}
