import type {
  Camera,
  Checkpoint,
  Forecast,
  Report,
  Rescue,
  Road,
  RoadSegment,
  ServiceArea,
  TrafficEvent,
  TravelTime,
  UsualTravelTimes,
} from '../../src/shared/api/types';
import { createForecasts, createTravelTimes } from '../testing/factories';
import { createTestRoadSegments, TEST_ROAD } from '../testing/testRoad';

/** Everything that the mock server serves. A change takes effect with the next request. */
export interface MockData {
  road: Road;
  segments: RoadSegment[];
  checkpoints: Checkpoint[];
  cameras: Camera[];
  serviceAreas: ServiceArea[];
  events: TrafficEvent[];
  plannedEvents: TrafficEvent[];
  staleSections: string[];
  travelTimes: TravelTime[];
  /** A weekday that is absent has no history. */
  usualTravelTimes: UsualTravelTimes[];
  forecasts: Forecast[];
  /** The mock serves one device: it requires `X-Device-Id`, but does not separate devices. */
  reports: Report[];
  rescues: Rescue[];
  /** False stands for a full disk. */
  canStorePhotos: boolean;
  /** Part of the feed version, so that the version can change while the content stays. */
  revision: number;
}

/** The test road in free flow, with forecasts and nothing else. */
export function createMockData(overrides: Partial<MockData> = {}): MockData {
  return {
    road: TEST_ROAD,
    segments: createTestRoadSegments(),
    checkpoints: [],
    cameras: [],
    serviceAreas: [],
    events: [],
    plannedEvents: [],
    staleSections: [],
    travelTimes: createTravelTimes(),
    usualTravelTimes: [],
    forecasts: createForecasts(),
    reports: [],
    rescues: [],
    canStorePhotos: true,
    revision: 1,
    ...overrides,
  };
}
