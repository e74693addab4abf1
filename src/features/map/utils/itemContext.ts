import type { KmSign, RoadPoint } from '../../../domain/roadOrder';
import type { Camera, Checkpoint, TrafficEvent } from '../../../shared/api/types';
import type { RoadSection } from '../../../shared/types/traffic';

const MAX_CAMERA_DISTANCE_KM = 5;

function findNearest<Point extends RoadPoint>(points: Point[], km: number): Point | undefined {
  return [...points].sort((first, second) => Math.abs(first.km - km) - Math.abs(second.km - km))[0];
}

/** The nearest camera on the carriageway of `point`, if it is close enough to be relevant. */
export function findNearestCamera(cameras: Camera[], point: RoadPoint): Camera | undefined {
  const candidates = cameras.filter(
    camera =>
      camera.direction === point.direction &&
      Math.abs(camera.km - point.km) <= MAX_CAMERA_DISTANCE_KM,
  );
  return findNearest(candidates, point.km);
}

/** The length of the average-speed zone that `checkpoint` starts or ends, if it does. */
export function getZoneLengthKm(
  checkpoint: Checkpoint,
  checkpoints: Checkpoint[],
  kmSign: KmSign,
): number | undefined {
  const isStart = checkpoint.kind === 'average_start';
  if (!isStart && checkpoint.kind !== 'average_end') {
    return undefined;
  }
  const searchSign = isStart ? kmSign : -kmSign;
  const candidates = checkpoints.filter(
    other =>
      other.kind === (isStart ? 'average_end' : 'average_start') &&
      other.direction === checkpoint.direction &&
      (other.km - checkpoint.km) * searchSign > 0,
  );
  const otherEnd = findNearest(candidates, checkpoint.km);
  return otherEnd && Math.abs(otherEnd.km - checkpoint.km);
}

/** The sections that `event` covers, in driving order. A junction belongs to the next section. */
export function getEventSections(
  sections: RoadSection[],
  event: TrafficEvent,
  kmSign: KmSign,
): RoadSection[] {
  return sections
    .filter(({ segment }) => {
      const endsAfterEventStart = (segment.endKm - event.startKm) * kmSign > 0;
      const containsEventStart = (event.startKm - segment.startKm) * kmSign >= 0;
      const startsBeforeEventEnd = (event.endKm - segment.startKm) * kmSign > 0;
      return (
        segment.direction === event.direction &&
        endsAfterEventStart &&
        (containsEventStart || startsBeforeEventEnd)
      );
    })
    .sort((first, second) => (first.segment.startKm - second.segment.startKm) * kmSign);
}
