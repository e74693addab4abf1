import type { Direction } from '../../shared/api/types';

/** One direction of the main line or of a branch. */
export interface CarriagewayKey {
  /** Null on the main line. */
  branch: string | null;
  direction: Direction;
}

/** `km` is the label on the km posts. It is not a distance: `offsets.ts` converts it to one. */
export interface RoadPoint extends CarriagewayKey {
  km: number;
}

/** A part of one carriageway in driving order, such as an event or a segment. */
export interface RoadRange extends CarriagewayKey {
  startKm: number;
  endKm: number;
}

export function getStartPoint({ branch, direction, startKm }: RoadRange): RoadPoint {
  return { branch, direction, km: startKm };
}

export function getEndPoint({ branch, direction, endKm }: RoadRange): RoadPoint {
  return { branch, direction, km: endKm };
}

export function isSameCarriageway(first: CarriagewayKey, second: CarriagewayKey): boolean {
  return first.branch === second.branch && first.direction === second.direction;
}

export function getOppositeDirection(direction: Direction): Direction {
  return direction === 'E' ? 'W' : 'E';
}
