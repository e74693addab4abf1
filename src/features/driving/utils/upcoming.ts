import { getActiveCheckpoints } from '../../../domain/checkpoints';
import { getEventsAhead } from '../../../domain/events';
import { getPointsAhead, type RoadPosition } from '../../../domain/road/position';
import type { StaticData, TrafficEvent } from '../../../shared/api/types';
import type { RoadSection, SectionState } from '../../../shared/types/traffic';

const BAR_LENGTH_M = 10_000;
/** About one symbol's width on the narrowest bar. */
const MIN_ITEM_GAP = 0.11;
/** A symbol is centred on its offset, so a smaller one would cover the driver's arrow. */
const MIN_ITEM_OFFSET = MIN_ITEM_GAP / 2;

export type UpcomingSymbol =
  | { kind: 'event'; event: TrafficEvent }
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
  const offset = Math.max(MIN_ITEM_OFFSET, distanceM / BAR_LENGTH_M);
  return { id: `${symbol.kind}:${id}`, symbol, offset };
}

/** Overlapping symbols are dropped by priority: events, checkpoints, service areas, cameras. */
export function getUpcomingItems(
  staticData: StaticData,
  events: TrafficEvent[],
  position: RoadPosition,
  timesMs: number[],
): UpcomingItem[] {
  const checkpoints = getActiveCheckpoints(staticData.checkpoints, timesMs);
  const candidates = [
    ...getEventsAhead(events, position).map(({ item, distanceM }) =>
      createItem(item.id, { kind: 'event', event: item }, distanceM),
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
  const statesById = new Map(sections.map(({ segment, state }) => [segment.id, state]));
  return position.route.spans
    .map(({ segment, startM, endM }) => ({
      id: segment.id,
      state: statesById.get(segment.id) ?? 'stale',
      startOffset: Math.max(0, (startM - position.offsetM) / BAR_LENGTH_M),
      endOffset: Math.min(1, (endM - position.offsetM) / BAR_LENGTH_M),
    }))
    .filter(section => section.endOffset > section.startOffset);
}
