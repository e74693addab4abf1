import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCoveredSpans } from '../../../domain/coveredSpans';
import type { RoadNetwork } from '../../../domain/road/network';
import type { CommuteSummary } from '../../../hooks/useCommute';
import { useFreshness } from '../../../hooks/useFreshness';
import type { TrafficEvent } from '../../../shared/api/types';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { getEventAppearance } from '../../../shared/constants/eventAppearance';
import { colors } from '../../../shared/constants/theme';
import { PLANNED_EVENT_ICON } from '../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { getEventKind } from '../../../shared/utils/eventKind';
import { getEventName } from '../../../shared/utils/eventTexts';
import { formatSegmentsRoute } from '../../../shared/utils/formatRoute';
import { useEventTimeLabels } from '../../events/hooks/useEventTimeLabels';
import { formatFreshnessProblem } from '../../events/utils/freshnessText';
import type { TripEvents } from '../hooks/useTripEvents';
import { getEventDelays } from '../utils/eventDelays';
import { useShowOnMap } from '../../../shared/hooks/useShowOnMap';

interface TripEventListProps extends TripEvents {
  network: RoadNetwork;
  commute: CommuteSummary;
}

export function TripEventList({
  network,
  commute,
  activeEvents,
  planned,
}: TripEventListProps): ReactElement {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const { formatKmRange } = useFormatter();
  const { formatPeriod, formatStartDay, formatUntil } = useEventTimeLabels();
  const freshness = useFreshness();
  const problem = formatFreshnessProblem(freshness.events, t);
  const delaysByEventId = getEventDelays(network, activeEvents, commute.sections);

  function renderActiveEvent(event: TrafficEvent): ReactElement {
    const isOutdated = freshness.isEventOutdated(event);
    const { icon, color } = getEventAppearance(event, isOutdated);
    const delayMinutes = delaysByEventId.get(event.id) ?? 0;
    const details = [
      t('common.km', { km: formatKmRange(event.startKm, event.endKm) }),
      delayMinutes > 0 && t('common.delay', { minutes: delayMinutes }),
      isOutdated ? t('events.outdated') : formatUntil(event),
    ];
    return (
      <ListRow
        key={event.id}
        icon={icon}
        iconColor={color}
        title={getEventName(event, t)}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => showOnMap({ kind: 'event', id: event.id })}
      />
    );
  }

  function renderPlannedEvent(event: TrafficEvent): ReactElement {
    const day = formatStartDay(event);
    const isRoadClosure = getEventKind(event) === 'closure';
    const { scope } = event;
    const location =
      scope === 'entry' || scope === 'exit'
        ? commute[scope]
        : formatSegmentsRoute(getCoveredSpans(network, event));
    return (
      <ListRow
        key={event.id}
        icon={PLANNED_EVENT_ICON}
        iconColor={getEventAppearance(event).color}
        title={
          isRoadClosure ? t('commute.closedOn', { day }) : `${getEventName(event, t)} · ${day}`
        }
        subtitle={`${formatPeriod(event)} · ${location}`}
        onPress={() => showOnMap({ kind: 'event', id: event.id })}
      />
    );
  }

  return (
    <RowGroup>
      {problem !== undefined && (
        <ListRow
          icon="help"
          iconColor={colors.textMuted}
          title={t('common.eventsUnknown')}
          subtitle={problem}
        />
      )}
      {problem === undefined && activeEvents.length === 0 && (
        <ListRow
          icon="road-variant"
          iconColor={freshness.events === 'live' ? colors.success : colors.textMuted}
          title={t('common.noActiveEvents')}
          subtitle={
            planned.isCurrent && planned.events.length === 0
              ? t('commute.nothingPlanned')
              : undefined
          }
        />
      )}
      {activeEvents.map(renderActiveEvent)}
      {planned.events.map(renderPlannedEvent)}
    </RowGroup>
  );
}
