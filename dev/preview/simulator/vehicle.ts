import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  findRoute,
  getRoadNetwork,
  type RoadNetwork,
  type Route,
} from '../../../src/domain/road/network';
import { findOffsetM, getRoadPointAt, getRoutesThrough } from '../../../src/domain/road/offsets';
import { getOppositeDirection, type RoadPoint } from '../../../src/domain/road/roadPoint';
import { MAX_OUTLIER_COUNT } from '../../../src/domain/tracking/fixHistory';
import type { RoadSegment } from '../../../src/shared/api/types';
import { KMH_PER_MPS, SECOND_MS } from '../../../src/shared/constants/units';
import type { FakeLocation } from '../../fakes/location';
import { createRoadFix } from '../../testing/simulatedDrive';

const OFF_ROAD_OFFSET_M = 120;
const INITIAL_SPEED_KMH = 85;

export interface VehicleState {
  route: Route;
  offsetM: number;
  /** The speed while `isMoving`. */
  speedKmh: number;
  isMoving: boolean;
  isOffRoad: boolean;
  hasGps: boolean;
}

/** A car that drives along a route and gives the phone one fix a second. */
export interface Vehicle {
  state: StoreApi<VehicleState>;
  network: RoadNetwork;
  /** The point `distanceM` ahead of the car on its route. */
  getPointAhead: (distanceM: number) => RoadPoint;
  /** Puts the car `distanceM` before `point`, moving, on the road and with GPS. */
  driveTowards: (point: RoadPoint, distanceM: number) => void;
  reverseDirection: () => void;
  /** Starts the fixes, and returns the function that stops them. */
  start: () => () => void;
}

export function createVehicle(segments: RoadSegment[], location: FakeLocation): Vehicle {
  const network = getRoadNetwork(segments);
  const initialRoute = findRoute(network, { branch: null, direction: network.directions[0] })!;
  const state = createStore<VehicleState>(() => ({
    route: initialRoute,
    offsetM: initialRoute.startM,
    speedKmh: INITIAL_SPEED_KMH,
    isMoving: false,
    isOffRoad: false,
    hasGps: true,
  }));
  let lastTimestampMs = 0;

  function getPointAhead(distanceM: number): RoadPoint {
    const { route, offsetM } = state.getState();
    return getRoadPointAt(route, offsetM + distanceM);
  }

  function emitFix({ isMoving, isOffRoad, speedKmh }: VehicleState): void {
    const fix = createRoadFix(segments, {
      ...getPointAhead(0),
      offsetM: isOffRoad ? OFF_ROAD_OFFSET_M : 0,
      speedKmh: isMoving ? speedKmh : 0,
    });
    // The app ignores a fix that follows the previous one too closely, as those of a jump would.
    lastTimestampMs = Math.max(Date.now(), lastTimestampMs + SECOND_MS);
    location.emitFix({ ...fix, timestampMs: lastTimestampMs });
  }

  function advanceOneSecond(): void {
    const { route, offsetM, speedKmh, isMoving, hasGps } = state.getState();
    if (isMoving) {
      const nextOffsetM = Math.min(offsetM + speedKmh / KMH_PER_MPS, route.endM);
      state.setState({ offsetM: nextOffsetM, isMoving: nextOffsetM < route.endM });
    }
    if (hasGps) {
      emitFix(state.getState());
    }
  }

  function driveTowards(point: RoadPoint, distanceM: number): void {
    const current = state.getState();
    const routes = getRoutesThrough(network, point);
    const route = routes.includes(current.route) ? current.route : routes[0]!;
    const offsetM = Math.max(route.startM, findOffsetM(route, point)! - distanceM);
    const isAhead = route.direction === current.route.direction && offsetM >= current.offsetM;
    state.setState({ route, offsetM, isMoving: true, isOffRoad: false, hasGps: true });
    // The app discards the first fixes after a jump. It would take a jump backwards for a U-turn,
    // so those fixes then leave the road.
    for (let count = 0; count < MAX_OUTLIER_COUNT; count += 1) {
      emitFix({ ...state.getState(), isOffRoad: !isAhead });
    }
  }

  function reverseDirection(): void {
    const { branch, direction } = state.getState().route;
    const opposite = getOppositeDirection(direction);
    const route = findRoute(network, { branch, direction: opposite })!;
    const offsetM = findOffsetM(route, { ...getPointAhead(0), direction: opposite });
    state.setState({ route, offsetM: offsetM ?? route.startM });
  }

  return {
    state,
    network,
    getPointAhead,
    driveTowards,
    reverseDirection,
    start: () => {
      const timer = setInterval(advanceOneSecond, SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
