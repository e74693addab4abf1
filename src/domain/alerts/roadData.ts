import type { Checkpoint, RoadSegment } from '../../shared/api/types';
import { getRoadIndex, type RoadIndex } from '../roadGeometry';
import { createZoneIndex, type ZoneIndex } from './averageSpeed';
import { type CheckpointIndex, createCheckpointIndex } from './checkpointAlerts';
import { createHazardIndex, type DatedEvent, type HazardIndex } from './hazardIndex';

/** The server's data, indexed so that a fix costs about the same on a road of any length. */
export interface RoadData {
  roadIndex: RoadIndex;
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
  return {
    roadIndex: getRoadIndex(segments),
    checkpoints: createCheckpointIndex(checkpoints),
    hazards: createHazardIndex(events, segments),
    zones: createZoneIndex(checkpoints, segments),
  };
}
