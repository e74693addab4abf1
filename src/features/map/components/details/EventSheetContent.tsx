import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCoveredSpans } from '../../../../domain/coveredSpans';
import { getRoadNetwork, type RoadNetwork } from '../../../../domain/road/network';
import { getStartPoint } from '../../../../domain/road/roadPoint';
import { getTravelTotal, selectSections } from '../../../../domain/travelTimes';
import { useFreshness } from '../../../../hooks/useFreshness';
import { useActiveEvents, useSections } from '../../../../hooks/useRoadData';
import { useServerNowMs } from '../../../../hooks/useServerNowMs';
import type { TrafficEvent } from '../../../../shared/api/types';
import { IconCircle } from '../../../../shared/components/IconCircle';
import { Notice } from '../../../../shared/components/Notice';
import { type Stat, StatRow } from '../../../../shared/components/StatRow';
import { Text } from '../../../../shared/components/Text';
import { getEventAppearance } from '../../../../shared/constants/eventAppearance';
import { colors } from '../../../../shared/constants/theme';
import { PLANNED_EVENT_ICON } from '../../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import type { TravelTotal } from '../../../../shared/types/traffic';
import { getEventAdvice, getEventName } from '../../../../shared/utils/eventTexts';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { findNearestCamera } from '../../utils/nearestCamera';
import { DETAIL_ICON_SIZE_DP, DetailHeader, type SheetContentProps } from './DetailHeader';
import { NearestCameraRow } from './NearestCameraRow';

function formatDelay(total: TravelTotal, t: TFunction): string {
  if (total.hasClosedSection) {
    return t('common.sectionState.closed');
  }
  if (total.delayMinutes > 0) {
    return t('common.delay', { minutes: total.delayMinutes });
  }
  return t(
    total.hasStaleSection || total.minutes === null ? 'common.notAvailable' : 'map.event.noDelay',
  );
}

function useEventStats(network: RoadNetwork, event: TrafficEvent, isPlanned: boolean): Stat[] {
  const { t } = useTranslation();
  const { formatDateTime, formatKmRange, formatTimeOrDate } = useFormatter();
  const nowMs = useServerNowMs();
  const total = getTravelTotal(selectSections(useSections(), getCoveredSpans(network, event)));

  const km: Stat = {
    icon: 'map-marker-distance',
    value: formatKmRange(event.startKm, event.endKm),
    label: t('map.stat.km'),
  };
  if (isPlanned) {
    return [
      km,
      {
        icon: PLANNED_EVENT_ICON,
        value: formatDateTime(event.startedAt, nowMs),
        label: t('map.stat.starts'),
      },
    ];
  }
  return [
    km,
    {
      icon: 'clock-outline',
      value: formatTimeOrDate(event.startedAt, nowMs),
      label: t('map.stat.since'),
    },
    { icon: 'timer-sand', value: formatDelay(total, t), label: t('map.stat.delay') },
  ];
}

export function EventSheetContent({
  event,
  staticData,
  onClose,
}: SheetContentProps & { event: TrafficEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useServerNowMs();
  const network = getRoadNetwork(staticData.segments);
  const isPlanned = !useActiveEvents().some(({ id }) => id === event.id);
  const isOutdated = useFreshness().isEventOutdated(event) && !isPlanned;
  const stats = useEventStats(network, event, isPlanned);
  const sectionLabel = useSectionLabel(staticData, event);

  const name = getEventName(event, t);
  const { icon, color } = getEventAppearance(event, isOutdated);
  const camera = findNearestCamera(network, staticData.cameras, getStartPoint(event));

  return (
    <>
      <DetailHeader
        icon={
          <IconCircle
            name={isPlanned ? PLANNED_EVENT_ICON : icon}
            color={color}
            size={DETAIL_ICON_SIZE_DP}
          />
        }
        title={isPlanned ? t('map.event.planned', { name }) : name}
        subtitle={sectionLabel}
        onClose={onClose}
      />
      {isOutdated && <Notice icon="clock-alert-outline" message={t('map.event.outdated')} />}
      {event.description !== '' && <Text>{event.description}</Text>}
      {event.subtype && (
        <Text variant="noteStrong" color={color}>
          {getEventAdvice(event, t)}
        </Text>
      )}
      {event.endsAt !== null && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('map.event.endsAt', { time: formatDateTime(event.endsAt, nowMs) })}
        </Text>
      )}
      <StatRow stats={stats} />
      {camera && !isPlanned && <NearestCameraRow camera={camera} />}
    </>
  );
}
