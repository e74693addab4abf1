import { isCheckpointActive } from '../../../domain/checkpoints';
import { getEventsAhead } from '../../../domain/events';
import { getDistanceAheadM, getPointsAhead, type RoadPosition } from '../../../domain/roadOrder';
import type { EventType, StaticData, TrafficEvent } from '../../../shared/api/types';
import type { RoadSection, SectionState } from '../../../shared/types/traffic';

const BAR_LENGTH_M = 10_000;
/** About one symbol's width on the narrowest bar. */
const MIN_ITEM_GAP = 0.11;

export type UpcomingSymbol =
  | { kind: 'event'; eventType: EventType }
  | { kind: 'checkpoint'; limitKmh: number }
  | { kind: 'serviceArea' | 'camera' };

/** Offsets run from 0 at the driver to 1 at the end of the bar. */
interface UpcomingItem {
  id: string;
  symbol: UpcomingSymbol;
  offset: number;
}

interface UpcomingSection {
  id: string;
  state: SectionState;
  startOffset: number;
  endOffset: number;
}

function createItem(id: string, symbol: UpcomingSymbol, distanceM: number): UpcomingItem {
  return { id: `${symbol.kind}:${id}`, symbol, offset: distanceM / BAR_LENGTH_M };
}

/** Where symbols would overlap, events win, then checkpoints, service areas and cameras. */
export function getUpcomingItems(
  staticData: StaticData,
  events: TrafficEvent[],
  position: RoadPosition,
  nowMs: number,
): UpcomingItem[] {
  const checkpoints = staticData.checkpoints.filter(checkpoint =>
    isCheckpointActive(checkpoint, nowMs),
  );
  const candidates = [
    ...getEventsAhead(events, position).map(({ item, distanceM }) =>
      createItem(item.id, { kind: 'event', eventType: item.type }, distanceM),
    ),
    ...getPointsAhead(checkpoints, position).map(({ item, distanceM }) =>
      createItem(item.id, { kind: 'checkpoint', limitKmh: item.limitKmh }, distanceM),
    ),
    ...getPointsAhead(staticData.serviceAreas, position).map(({ item, distanceM }) =>
      createItem(item.id, { kind: 'serviceArea' }, distanceM),
    ),
    ...getPointsAhead(staticData.cameras, position).map(({ item, distanceM }) =>
      createItem(item.id, { kind: 'camera' }, distanceM),
    ),
  ];

  const items: UpcomingItem[] = [];
  for (const candidate of candidates) {
    const overlaps = items.some(item => Math.abs(item.offset - candidate.offset) < MIN_ITEM_GAP);
    if (candidate.offset <= 1 && !overlaps) {
      items.push(candidate);
    }
  }
  return items;
}

export function getUpcomingSections(
  sections: RoadSection[],
  position: RoadPosition,
): UpcomingSection[] {
  return sections
    .filter(({ segment }) => segment.direction === position.direction)
    .map(({ segment, state }) => ({
      id: segment.id,
      state,
      startOffset: Math.max(0, getDistanceAheadM(position, segment.startKm) / BAR_LENGTH_M),
      endOffset: Math.min(1, getDistanceAheadM(position, segment.endKm) / BAR_LENGTH_M),
    }))
    .filter(section => section.endOffset > section.startOffset);
}
