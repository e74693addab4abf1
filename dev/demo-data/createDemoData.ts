import dayjs from 'dayjs';

import { findLocation } from '../../src/domain/road/geometry';
import { getRoadNetwork } from '../../src/domain/road/network';
import type {
  Camera,
  Checkpoint,
  Forecast,
  Fuel,
  ServiceArea,
  TrafficEvent,
  TravelTime,
} from '../../src/shared/api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
import type { MockData } from '../mock-server/mockData';
import {
  createCamera,
  createCheckpoint,
  createEvent,
  createForecast,
  createTravelTime,
  getIsoTime,
} from '../testing/factories';
import { DEMO_ROAD, DEMO_SEGMENTS, getDemoPoints } from './demoRoad';
import { createDemoUsualTravelTimes } from './usualTravelTimes';

const FREE_FLOW_KM_PER_MINUTE = 1.5;
const STALE_CAMERA_ID = 'camera-04';

const DELAYED_SECTIONS: Record<string, Partial<TravelTime>> = {
  'w-lastra-a-signa-ginestra': { trend: 'decreasing' },
  'w-ginestra-montelupo': { minutes: 5, speedState: 'slow', trend: 'increasing' },
  'w-montelupo-empoli-est': { minutes: 9, speedState: 'queued', trend: 'increasing' },
  'w-montopoli-pontedera': { minutes: 6, speedState: 'slow' },
  'e-lastra-a-signa-scandicci': { minutes: 3, speedState: 'slow' },
  'e-scandicci-firenze': { minutes: 6.5, speedState: 'queued', trend: 'decreasing' },
};

/** In the order of the road file's service areas. */
const PRICE_LISTS: { ageMs: number; prices: Partial<Record<Fuel, number>> }[] = [
  { ageMs: HOUR_MS, prices: { petrol: 1.869, diesel: 2.129, lpg: 0.849, methane: 2.099 } },
  { ageMs: HOUR_MS, prices: { petrol: 1.884, diesel: 2.134, lpg: 0.839 } },
  { ageMs: DAY_MS, prices: { petrol: 1.909, diesel: 2.159, lpg: 0.829, methane: 2.149 } },
  { ageMs: 2 * DAY_MS, prices: { petrol: 1.889, diesel: 2.119, lpg: 0.799 } },
  { ageMs: 2 * DAY_MS, prices: { petrol: 1.894, diesel: 2.124, lpg: 0.809 } },
  { ageMs: 12 * DAY_MS, prices: { petrol: 1.879, diesel: 2.139, lpg: 0.859, methane: 2.199 } },
  { ageMs: HOUR_MS, prices: { petrol: 1.874, diesel: 2.144, methane: 2.179 } },
  { ageMs: HOUR_MS, prices: { petrol: 1.899, diesel: 2.149 } },
  { ageMs: HOUR_MS, prices: { petrol: 1.859, diesel: 2.114, lpg: 0.819 } },
];

/** Three days for each of the three provinces. */
const DAILY_WEATHER: Partial<Forecast>[][] = [
  [
    { icon: 'partly_cloudy', minC: 3, maxC: 11, rainPct: 20, windKmh: 9 },
    { icon: 'rain', minC: 5, maxC: 9, rainPct: 90, windKmh: 18 },
    { icon: 'snow', minC: -2, maxC: 3, rainPct: 60, windKmh: 14 },
  ],
  [
    { icon: 'showers', minC: 4, maxC: 12, rainPct: 70, windKmh: 22 },
    { icon: 'fog', minC: 2, maxC: 9, rainPct: 20, windKmh: 6 },
    { icon: 'sunny', minC: 3, maxC: 14, rainPct: 0, windKmh: 11 },
  ],
  [
    { icon: 'thunderstorm', minC: 8, maxC: 13, rainPct: 95, windKmh: 41 },
    { icon: 'cloudy', minC: 7, maxC: 12, rainPct: 30, windKmh: 24 },
    { icon: 'sunny', minC: 6, maxC: 15, rainPct: 0, windKmh: 15 },
  ],
];

function createDemoEvents(): TrafficEvent[] {
  return [
    createEvent({
      id: 'queue',
      type: 'queue',
      direction: 'E',
      startKm: 2.9,
      endKm: 0.4,
      description: 'Heavy traffic into Firenze from Scandicci.',
      startedAt: getIsoTime(-47 * MINUTE_MS),
    }),
    createEvent({
      id: 'accident',
      startKm: 19.2,
      endKm: 19.8,
      description: 'Two vehicles involved, right lane closed. Recovery is on site.',
      startedAt: getIsoTime(-24 * MINUTE_MS),
    }),
    createEvent({
      id: 'roadwork',
      type: 'roadwork',
      startKm: 44,
      endKm: 46.5,
      description: 'Resurfacing, one lane open.',
      startedAt: getIsoTime(-6 * DAY_MS),
      endsAt: getIsoTime(12 * DAY_MS),
    }),
    createEvent({
      id: 'weather',
      type: 'weather',
      startKm: 64,
      endKm: 70,
      description: 'Fog banks, visibility under 100 m.',
      startedAt: getIsoTime(-2 * HOUR_MS),
    }),
  ];
}

function createDemoCheckpoints(): Checkpoint[] {
  const mobilePoint = { branch: null, direction: 'W', km: 56 } as const;
  const { lat, lng } = findLocation(getRoadNetwork(DEMO_SEGMENTS), mobilePoint)!;
  const mobileCheckpoint = createCheckpoint({
    id: 'mobile',
    kind: 'mobile',
    limitKmh: 70,
    activeFrom: getIsoTime(-HOUR_MS),
    activeTo: getIsoTime(4 * HOUR_MS),
    ...mobilePoint,
    lat,
    lng,
  });
  return [...getDemoPoints('checkpoint').map(point => createCheckpoint(point)), mobileCheckpoint];
}

function createDemoCameras(): Camera[] {
  return getDemoPoints('camera').map(point => {
    const ageMinutes = point.id === STALE_CAMERA_ID ? 12 : 1;
    return createCamera({ ...point, capturedAt: getIsoTime(-ageMinutes * MINUTE_MS) });
  });
}

function createDemoServiceAreas(): ServiceArea[] {
  return getDemoPoints('service_area').map((point, index) => {
    const { ageMs = 0, prices = {} } = PRICE_LISTS[index] ?? {};
    const entries = Object.entries(prices) as [Fuel, number][];
    const updatedAt = getIsoTime(-ageMs);
    return {
      ...point,
      prices: entries.map(([fuel, eurPerLitre]) => ({
        fuel,
        eurPerLitre,
        isAttended: fuel === 'lpg' || fuel === 'methane',
        updatedAt,
      })),
    };
  });
}

function createDemoTravelTimes(): TravelTime[] {
  return DEMO_SEGMENTS.map(({ id, startKm, endKm }) => {
    const minutes = Number((Math.abs(endKm - startKm) / FREE_FLOW_KM_PER_MINUTE).toFixed(1));
    const freeFlow = { segmentId: id, minutes, freeFlowMinutes: minutes };
    return createTravelTime({ ...freeFlow, ...DELAYED_SECTIONS[id] });
  });
}

function createDemoForecasts(): Forecast[] {
  const updatedAt = getIsoTime(-HOUR_MS);
  return DEMO_ROAD.provinces.flatMap((province, provinceIndex) =>
    (DAILY_WEATHER[provinceIndex] ?? []).map((weather, dayIndex) => {
      const date = dayjs().add(dayIndex, 'day').format('YYYY-MM-DD');
      return createForecast({ province, date, updatedAt, ...weather });
    }),
  );
}

/** A busy morning on the demo road. Its times are relative to now. */
export function createDemoData(): Partial<MockData> {
  return {
    road: DEMO_ROAD,
    segments: DEMO_SEGMENTS,
    checkpoints: createDemoCheckpoints(),
    cameras: createDemoCameras(),
    serviceAreas: createDemoServiceAreas(),
    events: createDemoEvents(),
    travelTimes: createDemoTravelTimes(),
    usualTravelTimes: createDemoUsualTravelTimes(createDemoTravelTimes()),
    forecasts: createDemoForecasts(),
  };
}
