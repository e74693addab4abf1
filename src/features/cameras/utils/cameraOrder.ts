import { findRoute, type RoadNetwork } from '../../../domain/road/network';
import { getPointsOnRoute } from '../../../domain/road/ordering';
import { type CarriagewayKey, isSameCarriageway } from '../../../domain/road/roadPoint';
import type { Camera } from '../../../shared/api/types';

export interface CameraRow {
  key: string;
  first: Camera;
  second: Camera | undefined;
}

export interface CameraGroup extends CarriagewayKey {
  key: string;
  data: CameraRow[];
}

export function groupIntoRows(cameras: Camera[]): CameraRow[] {
  const rows: CameraRow[] = [];
  cameras.forEach((camera, index) => {
    if (index % 2 === 0) {
      rows.push({ key: camera.id, first: camera, second: cameras[index + 1] });
    }
  });
  return rows;
}

/** The cameras that the route over `key` passes, in driving order. */
function getCamerasOnRoute(cameras: Camera[], network: RoadNetwork, key: CarriagewayKey): Camera[] {
  const route = findRoute(network, key);
  return route ? getPointsOnRoute(cameras, route).map(({ item }) => item) : [];
}

/** One group for each carriageway that has cameras, in driving order, two cameras a row. */
export function getCameraGroups(cameras: Camera[], network: RoadNetwork): CameraGroup[] {
  return network.directions
    .flatMap(direction => [null, ...network.branches].map(branch => ({ branch, direction })))
    .map(key => {
      const ownCameras = cameras.filter(camera => isSameCarriageway(camera, key));
      const data = groupIntoRows(getCamerasOnRoute(ownCameras, network, key));
      return { ...key, key: `${key.direction}:${key.branch}`, data };
    })
    .filter(group => group.data.length > 0);
}

/** The cameras that a driver passes just before and just after `camera`. */
export function getNeighbours(
  camera: Camera,
  cameras: Camera[],
  network: RoadNetwork,
): { previous: Camera | undefined; next: Camera | undefined } {
  const otherCameras = cameras.filter(({ id }) => id !== camera.id);
  const orderedCameras = getCamerasOnRoute([...otherCameras, camera], network, camera);
  const index = orderedCameras.indexOf(camera);
  return { previous: orderedCameras[index - 1], next: orderedCameras[index + 1] };
}
