import { readFileSync } from 'node:fs';
import path from 'node:path';

import { isSameCarriageway, type RoadPoint, type RoadRange } from '../../src/domain/road/roadPoint';
import type { EventType } from '../../src/shared/api/types';

const FREE_FLOW_SCENES = ['hills', 'plain', 'overpass', 'industrial'];
const FRAMES_PER_SCENE = 6;
const VIEW_RANGE_KM = 1;

type VisibleEvent = RoadRange & { type: EventType };

function isInView(event: VisibleEvent, camera: RoadPoint): boolean {
  return (
    isSameCarriageway(event, camera) &&
    camera.km >= Math.min(event.startKm, event.endKm) - VIEW_RANGE_KM &&
    camera.km <= Math.max(event.startKm, event.endKm) + VIEW_RANGE_KM
  );
}

function selectScene(camera: RoadPoint, events: VisibleEvent[]): string {
  const visibleTypes = events.filter(event => isInView(event, camera)).map(event => event.type);
  if (visibleTypes.includes('queue') || visibleTypes.includes('accident')) {
    return 'queue';
  }
  if (visibleTypes.includes('roadwork')) {
    return 'roadworks';
  }
  return FREE_FLOW_SCENES[Math.round(camera.km) % FREE_FLOW_SCENES.length] ?? 'plain';
}

export function readSceneFrame(scene: string, frameNumber: number): Uint8Array<ArrayBuffer> {
  const fileName = `${frameNumber % FRAMES_PER_SCENE}.jpg`;
  return new Uint8Array(readFileSync(path.join(__dirname, 'camera-frames', scene, fileName)));
}

/** A JPEG that agrees with the events near `camera`. Consecutive frame numbers differ. */
export function readDemoFrame(
  camera: RoadPoint,
  events: VisibleEvent[],
  frameNumber: number,
): Uint8Array<ArrayBuffer> {
  return readSceneFrame(selectScene(camera, events), frameNumber);
}
