import type { Checkpoint, RoadSegment, TrafficEvent, TravelTime } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import { locateCheckpoint } from '../checkpoints';
import { type CommuteJunctions, findCommuteTrip } from '../commute';
import { hasEnded } from '../events';
import { isExpired, MAX_DATA_AGE_MS } from '../freshness';
import { getRoadNetwork, type RoadNetwork } from '../road/network';
import { getSections } from '../travelTimes';
import { createZoneIndex, type ZoneIndex } from './averageSpeed';
import { type CheckpointIndex, createCheckpointIndex } from './checkpointIndex';
import { createHazardIndex, type HazardIndex } from './hazardIndex';

/** Bounds how long a travel time that has become stale can still cause a warning. */
const MAX_INDEX_AGE_MS = MINUTE_MS;

export interface ReceivedEvent {
  event: TrafficEvent;
  /** When the phone last received the event, by a poll or a push. */
  receivedAtMs: number;
}

/** The server's data, indexed so that a fix costs about the same on a road of any length. */
export interface RoadData {
  network: RoadNetwork;
  checkpoints: CheckpointIndex;
  hazards: HazardIndex;
  zones: ZoneIndex;
  /** `hazards` holds from `indexedAtMs` until `expiresAtMs`, when an event ends or expires. */
  indexedAtMs: number;
  expiresAtMs: number;
}

/** Its times are on the server's clock. */
export interface RoadSources {
  segments: RoadSegment[];
  checkpoints: Checkpoint[];
  events: ReceivedEvent[];
  travelTimes: TravelTime[];
  commuteJunctions: CommuteJunctions | null;
  nowMs: number;
}

function getExpiryMs({ event, receivedAtMs }: ReceivedEvent): number {
  const endsAtMs = event.endsAt === null ? Infinity : Date.parse(event.endsAt);
  return Math.min(endsAtMs, receivedAtMs + MAX_DATA_AGE_MS);
}

/** The events that are active, and recent enough to warn of. */
export function getCurrentEvents({ events, nowMs }: RoadSources): ReceivedEvent[] {
  return events.filter(
    ({ event, receivedAtMs }) => !hasEnded(event, nowMs) && !isExpired(receivedAtMs, nowMs),
  );
}

export function indexRoadData(sources: RoadSources): RoadData {
  const { segments, travelTimes, commuteJunctions, nowMs } = sources;
  const network = getRoadNetwork(segments);
  const checkpoints = sources.checkpoints.map(checkpoint => locateCheckpoint(network, checkpoint));
  const currentEvents = getCurrentEvents(sources);
  return {
    network,
    checkpoints: createCheckpointIndex(network, checkpoints),
    hazards: createHazardIndex(network, {
      events: currentEvents.map(({ event }) => event),
      sections: getSections(segments, travelTimes, nowMs),
      commuteTrip: findCommuteTrip(network, commuteJunctions),
    }),
    zones: createZoneIndex(network, checkpoints),
    indexedAtMs: nowMs,
    expiresAtMs: Math.min(nowMs + MAX_INDEX_AGE_MS, ...currentEvents.map(getExpiryMs)),
  };
}

export function isRoadDataCurrent({ indexedAtMs, expiresAtMs }: RoadData, nowMs: number): boolean {
  return nowMs >= indexedAtMs && nowMs < expiresAtMs;
}
