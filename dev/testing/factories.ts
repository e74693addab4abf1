/** Each factory returns a valid value on the test road. Times are relative to `Date.now()`. */
import dayjs from 'dayjs';

import type { RoadPoint } from '../../src/domain/road/roadPoint';
import type {
  Camera,
  CameraFrame,
  Checkpoint,
  Forecast,
  FuelPrice,
  Report,
  Rescue,
  RescueRequest,
  RoadSegment,
  ServiceArea,
  StaticData,
  TrafficEvent,
  TravelTime,
} from '../../src/shared/api/types';
import { MINUTE_MS } from '../../src/shared/constants/units';
import type { Coordinates, Fix } from '../../src/shared/types/geo';
import { createTestRoadSegments, getTestRoadCoordinates, TEST_ROAD } from './testRoad';

const FORECAST_DAY_COUNT = 3;

/** An ISO 8601 time, `offsetMs` after now. A negative offset is in the past. */
export function getIsoTime(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

type RoadLocation = RoadPoint & Coordinates;

function createLocation({
  branch = null,
  direction = 'W',
  km = 10,
}: Partial<RoadLocation>): RoadLocation {
  return { branch, direction, km, ...getTestRoadCoordinates(direction, km, 0, branch) };
}

export interface FixOptions extends Partial<Fix>, Partial<RoadPoint> {
  /** The distance from the carriageway, to the driver's right. */
  offsetM?: number;
}

export function createFix(options: FixOptions = {}): Fix {
  const { branch = null, direction = 'W', km = 10, offsetM = 0, ...overrides } = options;
  return {
    ...getTestRoadCoordinates(direction, km, offsetM, branch),
    timestampMs: Date.now(),
    accuracyM: 5,
    speedKmh: 80,
    headingDeg: direction === 'W' ? 270 : 90,
    ...overrides,
  };
}

export function createSegment(overrides: Partial<RoadSegment> = {}): RoadSegment {
  const { direction = 'W', startKm = 0, endKm = 5 } = overrides;
  const start = getTestRoadCoordinates(direction, startKm);
  const end = getTestRoadCoordinates(direction, endKm);
  return {
    id: 'w-alpha-bravo',
    fromJunction: 'Alpha',
    toJunction: 'Bravo',
    branch: null,
    direction,
    startKm,
    endKm,
    polyline: [
      [start.lat, start.lng],
      [end.lat, end.lng],
    ],
    ...overrides,
  };
}

export function createCheckpoint(overrides: Partial<Checkpoint> = {}): Checkpoint {
  const location = createLocation(overrides);
  return {
    id: `checkpoint-${location.direction}-${location.km}`,
    kind: 'fixed',
    limitKmh: 90,
    activeFrom: null,
    activeTo: null,
    ...location,
    ...overrides,
  };
}

/** The frame's number is the minute of its capture, so a later frame has other URLs. */
export function createCameraFrame(cameraId: string, capturedAt = getIsoTime()): CameraFrame {
  const frameNumber = Math.floor(Date.parse(capturedAt) / MINUTE_MS);
  return {
    capturedAt,
    imageUrl: `/cameras/${cameraId}/image?q=high&frame=${frameNumber}`,
    thumbUrl: `/cameras/${cameraId}/image?q=low&frame=${frameNumber}`,
  };
}

/** `capturedAt: null` gives a camera without a frame. */
export function createCamera(overrides: Partial<Camera> = {}): Camera {
  const location = createLocation(overrides);
  const { id = `camera-${location.direction}-${location.km}`, capturedAt } = overrides;
  const frame =
    capturedAt === null
      ? { capturedAt, imageUrl: null, thumbUrl: null }
      : createCameraFrame(id, capturedAt);
  return { id, name: 'River Bridge', ...location, ...frame, ...overrides };
}

export function createFuelPrice(overrides: Partial<FuelPrice> = {}): FuelPrice {
  return {
    fuel: 'petrol',
    eurPerLitre: 1.799,
    isAttended: false,
    updatedAt: getIsoTime(),
    ...overrides,
  };
}

export function createServiceArea(overrides: Partial<ServiceArea> = {}): ServiceArea {
  const location = createLocation(overrides);
  return {
    id: `service-area-${location.direction}-${location.km}`,
    name: 'Pine Grove',
    prices: [createFuelPrice(), createFuelPrice({ fuel: 'diesel', eurPerLitre: 1.699 })],
    ...location,
    ...overrides,
  };
}

/** The test road, with no checkpoint, camera or service area. */
export function createStaticData(overrides: Partial<StaticData> = {}): StaticData {
  return {
    version: 'version-1',
    road: TEST_ROAD,
    segments: createTestRoadSegments(),
    checkpoints: [],
    cameras: [],
    serviceAreas: [],
    ...overrides,
  };
}

/** Without `endKm`, the event is at a single point. */
export function createEvent(overrides: Partial<TrafficEvent> = {}): TrafficEvent {
  const { type = 'accident', subtype = null, scope = 'carriageway' } = overrides;
  const { direction = 'W', startKm = 12 } = overrides;
  const isLaneClosed = type === 'closure' && (scope === 'carriageway' || scope === 'lane');
  return {
    id: `${type}-${direction}-${startKm}`,
    type,
    subtype,
    scope,
    isHazard: type === 'accident' || type === 'queue' || isLaneClosed || subtype !== null,
    branch: null,
    direction,
    startKm,
    endKm: startKm,
    description: 'Right lane closed',
    startedAt: getIsoTime(-10 * MINUTE_MS),
    endsAt: null,
    status: 'active',
    ...overrides,
  };
}

export function createTravelTime(overrides: Partial<TravelTime> = {}): TravelTime {
  return {
    segmentId: 'w-alpha-bravo',
    minutes: 3,
    freeFlowMinutes: 3,
    speedState: 'free',
    trend: 'stable',
    updatedAt: getIsoTime(),
    ...overrides,
  };
}

/** One travel time for each section of the test road, with `overridesById` keyed by segment id. */
export function createTravelTimes(
  overridesById: Record<string, Partial<TravelTime>> = {},
): TravelTime[] {
  return createTestRoadSegments().map(({ id }) =>
    createTravelTime({ segmentId: id, ...overridesById[id] }),
  );
}

export function createForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    province: 'Upland',
    date: dayjs().format('YYYY-MM-DD'),
    icon: 'sunny',
    minC: 9,
    maxC: 21,
    rainPct: 10,
    windKmh: 12,
    updatedAt: getIsoTime(),
    ...overrides,
  };
}

/** Today and the next two days, for each province of the test road. */
export function createForecasts(): Forecast[] {
  const dates = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
    dayjs().add(dayIndex, 'day').format('YYYY-MM-DD'),
  );
  return TEST_ROAD.provinces.flatMap(province =>
    dates.map(date => createForecast({ province, date })),
  );
}

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    number: 1,
    category: 'debris',
    subtype: null,
    branch: null,
    direction: 'W',
    km: 10,
    text: 'A tyre is lying in the right lane.',
    photoUrls: [],
    awaitsPhotos: false,
    contactPhone: null,
    createdAt: getIsoTime(),
    status: 'pending',
    statusUpdatedAt: getIsoTime(),
    ...overrides,
  };
}

export function createRescueRequest(overrides: Partial<RescueRequest> = {}): RescueRequest {
  return {
    id: '22222222-2222-4222-8222-222222222222',
    kind: 'breakdown',
    accuracyM: 5,
    phone: '+390000000000',
    ...createLocation({}),
    ...overrides,
  };
}

export function createRescue(overrides: Partial<Rescue> = {}): Rescue {
  return {
    number: 1,
    accuracyM: null,
    branch: null,
    direction: null,
    km: null,
    ...createRescueRequest(),
    createdAt: getIsoTime(),
    status: 'sent',
    statusUpdatedAt: getIsoTime(),
    ...overrides,
  };
}
