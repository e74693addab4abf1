import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getDirections,
  getKmSign,
  getSegmentsInDrivingOrder,
  type RoadPoint,
} from '../../../src/domain/roadOrder';
import type { Direction, RoadSegment } from '../../../src/shared/api/types';
import { SECOND_MS } from '../../../src/shared/constants/units';
import type { FakeLocation } from '../../fakes/location';
import { createRoadFix, getKmPerSecond } from '../../testing/simulatedDrive';

const OFF_ROAD_OFFSET_M = 400;
const FIX_COUNT_TO_LEAVE_ROAD = 3;
const INITIAL_SPEED_KMH = 85;

export interface VehicleState extends RoadPoint {
  /** The speed while `isMoving`. */
  speedKmh: number;
  isMoving: boolean;
  isOffRoad: boolean;
  hasGps: boolean;
}

/** A car that drives along the road and gives the phone one fix a second. */
export interface Vehicle {
  state: StoreApi<VehicleState>;
  /** Puts the car at `point`, moving, on the road and with GPS. */
  driveFrom: (point: RoadPoint) => void;
  reverseDirection: () => void;
  /** Starts the fixes, and returns the function that stops them. */
  start: () => () => void;
}

function getCarriagewayEnds(segments: RoadSegment[], direction: Direction): [number, number] {
  const orderedSegments = getSegmentsInDrivingOrder(segments, direction);
  return [orderedSegments[0]?.startKm ?? 0, orderedSegments.at(-1)?.endKm ?? 0];
}

export function createVehicle(segments: RoadSegment[], location: FakeLocation): Vehicle {
  const [initialDirection] = getDirections(segments);
  const state = createStore<VehicleState>(() => ({
    direction: initialDirection,
    km: getCarriagewayEnds(segments, initialDirection)[0],
    speedKmh: INITIAL_SPEED_KMH,
    isMoving: false,
    isOffRoad: false,
    hasGps: true,
  }));
  let lastTimestampMs = 0;

  function emitFix({ isMoving, isOffRoad, speedKmh, ...point }: VehicleState): void {
    const offsetM = isOffRoad ? OFF_ROAD_OFFSET_M : 0;
    const fix = createRoadFix(segments, { ...point, offsetM, speedKmh: isMoving ? speedKmh : 0 });
    // The app ignores a fix whose timestamp does not increase.
    lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
    location.emitFix({ ...fix, timestampMs: lastTimestampMs });
  }

  function advanceOneSecond(): void {
    const { direction, km, speedKmh, isMoving, hasGps } = state.getState();
    if (isMoving) {
      const kmSign = getKmSign(segments, direction);
      const [, endKm] = getCarriagewayEnds(segments, direction);
      const nextKm = km + getKmPerSecond(speedKmh) * kmSign;
      const hasReachedEnd = (nextKm - endKm) * kmSign >= 0;
      state.setState(hasReachedEnd ? { km: endKm, isMoving: false } : { km: nextKm });
    }
    if (hasGps) {
      emitFix(state.getState());
    }
  }

  function driveFrom({ direction, km }: RoadPoint): void {
    const current = state.getState();
    const isAhead = (km - current.km) * getKmSign(segments, direction) >= 0;
    // The app would take a jump backwards for a U-turn, so the car first leaves the road.
    if (direction !== current.direction || !isAhead) {
      for (let count = 0; count < FIX_COUNT_TO_LEAVE_ROAD; count += 1) {
        emitFix({ ...current, isOffRoad: true });
      }
    }
    state.setState({ direction, km, isMoving: true, isOffRoad: false, hasGps: true });
  }

  return {
    state,
    driveFrom,
    reverseDirection: () =>
      state.setState(({ direction }) => ({ direction: direction === 'E' ? 'W' : 'E' })),
    start: () => {
      const timer = setInterval(advanceOneSecond, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
