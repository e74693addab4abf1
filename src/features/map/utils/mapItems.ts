import { getActiveCheckpoints } from '../../../domain/checkpoints';
import { compareBySeverity } from '../../../domain/events';
import { getStartPoint, type RoadPoint } from '../../../domain/road/roadPoint';
import type {
  Camera,
  Checkpoint,
  CheckpointKind,
  ServiceArea,
  StaticData,
  TrafficEvent,
} from '../../../shared/api/types';
import { type ItemImageName, MARKER_LIMITS_KMH } from '../../../shared/constants/markerImages';
import type { MapSelection } from '../../../shared/types/navigation';
import { getEventKind } from '../../../shared/utils/eventKind';

/** A lower rank has priority in a collision. Mobile is first, because a driver cannot know it. */
const CHECKPOINT_RANKS: Record<CheckpointKind, number> = {
  mobile: 0,
  fixed: 1,
  average_start: 1,
  average_end: 2,
};

interface BaseItem<Kind extends MapSelection['kind'], Data> extends RoadPoint {
  kind: Kind;
  id: string;
  image: ItemImageName;
  data: Data;
}

/** Anything that has a marker and a detail sheet. */
export type MapItem =
  | BaseItem<'event', TrafficEvent>
  | BaseItem<'checkpoint', Checkpoint>
  | BaseItem<'serviceArea', ServiceArea>
  | BaseItem<'camera', Camera>;

function getCheckpointImage({ kind, limitKmh }: Checkpoint): ItemImageName {
  const markerLimitKmh = MARKER_LIMITS_KMH.find(candidate => candidate === limitKmh);
  if (kind === 'average_end' || markerLimitKmh === undefined) {
    return `checkpoint_${kind}`;
  }
  return `checkpoint_${kind}_${markerLimitKmh}`;
}

function createPointItem<
  Kind extends MapSelection['kind'],
  Data extends RoadPoint & { id: string },
>(kind: Kind, data: Data, image: ItemImageName): BaseItem<Kind, Data> {
  const { id, branch, direction, km } = data;
  return { kind, id, branch, direction, km, image, data };
}

/** An event's marker is at the start of its range. */
function createEventItem(event: TrafficEvent, isOutdated: boolean): MapItem {
  const kind = getEventKind(event);
  const image: ItemImageName = isOutdated ? `event_${kind}_outdated` : `event_${kind}`;
  return { kind: 'event', id: event.id, ...getStartPoint(event), image, data: event };
}

function compareCheckpoints(first: Checkpoint, second: Checkpoint): number {
  return CHECKPOINT_RANKS[first.kind] - CHECKPOINT_RANKS[second.kind];
}

/** Highest priority first: events by severity, active checkpoints, service areas, cameras. */
export function getMapItems(
  { checkpoints, serviceAreas, cameras }: StaticData,
  events: TrafficEvent[],
  timesMs: number[],
  outdatedEventIds: ReadonlySet<string> = new Set(),
): MapItem[] {
  const activeCheckpoints = getActiveCheckpoints(checkpoints, timesMs).sort(compareCheckpoints);
  return [
    ...[...events]
      .sort(compareBySeverity)
      .map(event => createEventItem(event, outdatedEventIds.has(event.id))),
    ...activeCheckpoints.map(data => createPointItem('checkpoint', data, getCheckpointImage(data))),
    ...serviceAreas.map(data => createPointItem('serviceArea', data, 'service_area')),
    ...cameras.map(data => createPointItem('camera', data, 'camera')),
  ];
}

export function findMapItem(items: MapItem[], { kind, id }: MapSelection): MapItem | undefined {
  return items.find(item => item.kind === kind && item.id === id);
}
