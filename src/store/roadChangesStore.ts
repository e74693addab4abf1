import { z, type ZodType } from 'zod';

import { checkpointsSchema, eventsSchema, travelTimesSchema } from '../shared/api/roadSchemas';
import type { Checkpoint, TrafficEvent, TravelTime } from '../shared/api/types';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

interface Change<Item> {
  id: string;
  /** Null when the item was removed. */
  item: Item | null;
  /** The phone's time. */
  receivedAtMs: number;
}

/** The latest pushed change of each item. */
type Changes<Item> = Change<Item>[];

/**
 * The pushed changes that the polled lists may not contain yet. They take precedence, and are
 * stored like those lists, so that a restart without a connection does not undo them.
 */
export interface RoadChanges {
  events: Changes<TrafficEvent>;
  checkpoints: Changes<Checkpoint>;
  /** By segment id. */
  travelTimes: Changes<TravelTime>;
}

function createChangesSchema<Item>(listSchema: ZodType<Item[]>): ZodType<Changes<Item>> {
  const itemSchema = z
    .preprocess(item => (item === null ? [] : [item]), listSchema)
    .transform(([item]) => item ?? null);
  return z
    .array(z.object({ id: z.string(), item: itemSchema, receivedAtMs: z.number() }))
    .catch([]);
}

export function createRoadChangesStore(
  services: PersistenceServices,
): Promise<PersistedStore<RoadChanges>> {
  const schema = z.object({
    events: createChangesSchema(eventsSchema),
    checkpoints: createChangesSchema(checkpointsSchema),
    travelTimes: createChangesSchema(travelTimesSchema),
  });
  return createPersistedStore(services, { name: 'roadChanges', version: 1, schema });
}

export function findChange<Item>(changes: Changes<Item>, id: string): Change<Item> | undefined {
  return changes.find(change => change.id === id);
}

/** An `item` of null records a removal. */
export function setChange<Item>(
  changes: Changes<Item>,
  id: string,
  item: Item | null,
): Changes<Item> {
  return [...changes.filter(change => change.id !== id), { id, item, receivedAtMs: Date.now() }];
}

/** Returns `changes` itself when `shouldKeep` holds for each, so that no subscriber recomputes. */
export function filterChanges<Item>(
  changes: Changes<Item>,
  shouldKeep: (receivedAtMs: number) => boolean,
): Changes<Item> {
  const keptChanges = changes.filter(change => shouldKeep(change.receivedAtMs));
  return keptChanges.length === changes.length ? changes : keptChanges;
}

function applyChanges<Item>(
  items: Item[],
  changes: Changes<Item>,
  getId: (item: Item) => string,
): Item[] {
  if (changes.length === 0) {
    return items;
  }
  const itemsById = new Map<string, Item | null>(items.map(item => [getId(item), item]));
  changes.forEach(({ id, item }) => itemsById.set(id, item));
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
