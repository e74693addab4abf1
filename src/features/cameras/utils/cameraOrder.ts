import { getDirections, getPointsInDrivingOrder } from '../../../domain/roadOrder';
import type { Camera, Direction, RoadSegment } from '../../../shared/api/types';

export interface CameraRow {
  key: string;
  first: Camera;
  second: Camera | undefined;
}

export interface CameraSection {
  key: Direction;
  data: CameraRow[];
}

function groupIntoRows(cameras: Camera[]): CameraRow[] {
  const rows: CameraRow[] = [];
  cameras.forEach((camera, index) => {
    if (index % 2 === 0) {
      rows.push({ key: camera.id, first: camera, second: cameras[index + 1] });
    }
  });
  return rows;
}

/** One section for each direction that has cameras, in driving order, two cameras a row. */
export function getCameraSections(cameras: Camera[], segments: RoadSegment[]): CameraSection[] {
  return getDirections(segments)
    .map(direction => ({
      key: direction,
      data: groupIntoRows(getPointsInDrivingOrder(cameras, segments, direction)),
    }))
    .filter(section => section.data.length > 0);
}

/** The cameras that a driver passes just before and just after `camera`. */
export function getNeighbours(
  camera: Camera,
  cameras: Camera[],
  segments: RoadSegment[],
): { previous: Camera | undefined; next: Camera | undefined } {
  const otherCameras = cameras.filter(({ id }) => id !== camera.id);
  const orderedCameras = getPointsInDrivingOrder(
    [...otherCameras, camera],
    segments,
    camera.direction,
  );
  const index = orderedCameras.indexOf(camera);
  return { previous: orderedCameras[index - 1], next: orderedCameras[index + 1] };
}
