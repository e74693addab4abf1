import type { Checkpoint, RoadSegment } from '../../shared/api/types';
import { locateCheckpoint } from '../checkpoints';
import { getRoadNetwork, type RoadNetwork } from '../road/network';
import { createZoneIndex, type ZoneIndex } from './averageSpeed';
import { type CheckpointIndex, createCheckpointIndex } from './checkpointIndex';
import { createHazardIndex, type DatedEvent, type HazardIndex } from './hazardIndex';

/** The server's data, indexed so that a fix costs about the same on a road of any length. */
export interface RoadData {
  network: RoadNetwork;
  checkpoints: CheckpointIndex;
  hazards: HazardIndex;
  zones: ZoneIndex;
}

interface RoadSources {
  segments: RoadSegment[];
  checkpoints: Checkpoint[];
  events: DatedEvent[];
}

export function indexRoadData({ segments, checkpoints, events }: RoadSources): RoadData {
  const network = getRoadNetwork(segments);
  const locatedCheckpoints = checkpoints.map(checkpoint => locateCheckpoint(network, checkpoint));
  return {
    network,
    checkpoints: createCheckpointIndex(network, locatedCheckpoints),
    hazards: createHazardIndex(network, events),
    zones: createZoneIndex(network, locatedCheckpoints),
  };
}
