import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Checkpoint, TrafficEvent, TravelTime } from '../shared/api/types';

interface Change<Item> {
  /** Null when the item was removed. */
  item: Item | null;
  /** The phone's time. */
  receivedAtMs: number;
}

/** The latest pushed change of each item, by its id. */
type Changes<Item> = ReadonlyMap<string, Change<Item>>;

/** The pushed changes that the polled lists may not contain yet. They take precedence. */
export interface RoadChanges {
  events: Changes<TrafficEvent>;
  checkpoints: Changes<Checkpoint>;
  /** By segment id. */
  travelTimes: Changes<TravelTime>;
}

export function createRoadChangesStore(): StoreApi<RoadChanges> {
  return createStore<RoadChanges>(() => ({
    events: new Map(),
    checkpoints: new Map(),
    travelTimes: new Map(),
  }));
}

/** An `item` of null records a removal. */
export function setChange<Item>(
  changes: Changes<Item>,
  id: string,
  item: Item | null,
): Changes<Item> {
  return new Map(changes).set(id, { item, receivedAtMs: Date.now() });
}

/** Returns `changes` itself when `shouldKeep` holds for each, so that no subscriber recomputes. */
export function filterChanges<Item>(
  changes: Changes<Item>,
  shouldKeep: (receivedAtMs: number) => boolean,
): Changes<Item> {
  const keptChanges = [...changes].filter(([, change]) => shouldKeep(change.receivedAtMs));
  return keptChanges.length === changes.size ? changes : new Map(keptChanges);
}

function applyChanges<Item>(
  items: Item[],
  changes: Changes<Item>,
  getId: (item: Item) => string,
): Item[] {
  if (changes.size === 0) {
    return items;
  }
  const itemsById = new Map<string, Item | null>(items.map(item => [getId(item), item]));
  changes.forEach(({ item }, id) => itemsById.set(id, item));
  return [...itemsById.values()].filter(item => item !== null);
}

export function applyEventChanges(
  events: TrafficEvent[],
  changes: RoadChanges['events'],
): TrafficEvent[] {
  return applyChanges(events, changes, event => event.id);
}

export function applyCheckpointChanges(
  checkpoints: Checkpoint[],
  changes: RoadChanges['checkpoints'],
): Checkpoint[] {
  return applyChanges(checkpoints, changes, checkpoint => checkpoint.id);
}

export function applyTravelTimeChanges(
  travelTimes: TravelTime[],
  changes: RoadChanges['travelTimes'],
): TravelTime[] {
  return applyChanges(travelTimes, changes, travelTime => travelTime.segmentId);
}
