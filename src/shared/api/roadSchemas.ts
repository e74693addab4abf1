/**
 * Validates and normalises the road's data, whether it comes from a reply, the socket or the cache.
 * - An unknown enum value gets a fallback that does not understate a danger.
 * - A field that release 1.0.0 lacks has a default, which is how its cache is read.
 * - Parsing a schema's own output changes nothing.
 */
import { z, type ZodType } from 'zod';

import {
  checkpointKindValues,
  directionValues,
  eventScopeValues,
  eventStatusValues,
  eventSubtypeValues,
  eventTypeValues,
  forecastIconValues,
  fuelValues,
  speedStateValues,
  trendValues,
} from './schema';
import type {
  Camera,
  CameraFrame,
  Checkpoint,
  EventType,
  FeedVersion,
  Forecast,
  Road,
  RoadSegment,
  ServiceArea,
  StaticData,
  TrafficEvent,
  TravelTime,
  UsualTravelTimes,
} from './types';

/** The hazards among events that have no `isHazard`. */
const DEFAULT_HAZARD_TYPES: EventType[] = ['accident', 'queue', 'closure'];

const directionSchema = z.enum(directionValues);
const carriagewayShape = {
  branch: z.string().nullable().default(null),
  direction: directionSchema,
};
const pointShape = { ...carriagewayShape, km: z.number(), lat: z.number(), lng: z.number() };
const rangeShape = { ...carriagewayShape, startKm: z.number(), endKm: z.number() };
const destinationsSchema = z.object({ E: z.string(), W: z.string() });

function copyToKnownDirections(item: { id: string; direction: string }): unknown[] {
  return directionValues.some(direction => direction === item.direction)
    ? [item]
    : directionValues.map(direction => ({ ...item, id: `${item.id}:${direction}`, direction }));
}

/** An item with an unknown `direction` is listed on both carriageways. */
function createRoadListSchema<Item>(itemSchema: ZodType<Item>): ZodType<Item[]> {
  return z
    .array(z.looseObject({ id: z.string(), direction: z.string() }))
    .transform(items => items.flatMap(copyToKnownDirections))
    .pipe(z.array(itemSchema));
}

export const eventsSchema: ZodType<TrafficEvent[]> = createRoadListSchema(
  z
    .object({
      id: z.string(),
      ...rangeShape,
      type: z.enum(eventTypeValues).catch('other'),
      scope: z.enum(eventScopeValues).catch('carriageway'),
      subtype: z.enum(eventSubtypeValues).nullable().catch(null),
      isHazard: z.boolean().optional(),
      description: z.string(),
      startedAt: z.string(),
      endsAt: z.string().nullable(),
      status: z.enum(eventStatusValues).catch('active'),
    })
    .transform(event => ({
      ...event,
      isHazard: event.isHazard ?? DEFAULT_HAZARD_TYPES.includes(event.type),
    })),
);

export const checkpointsSchema: ZodType<Checkpoint[]> = createRoadListSchema(
  z.object({
    id: z.string(),
    ...pointShape,
    kind: z.enum(checkpointKindValues).catch('fixed'),
    limitKmh: z.number(),
    activeFrom: z.string().nullable(),
    activeTo: z.string().nullable(),
  }),
);

export const camerasSchema: ZodType<Camera[]> = createRoadListSchema(
  z.object({
    id: z.string(),
    ...pointShape,
    name: z.string(),
    capturedAt: z.string().nullable(),
    imageUrl: z.string().nullable(),
    thumbUrl: z.string().nullable(),
  }),
);

export const cameraFramesSchema: ZodType<CameraFrame[]> = z.array(
  z.object({ capturedAt: z.string(), imageUrl: z.string(), thumbUrl: z.string() }),
);

const fuelPriceSchema = z.object({
  fuel: z.enum(fuelValues),
  eurPerLitre: z.number(),
  isAttended: z.boolean().default(false),
  updatedAt: z.string(),
});

const serviceAreasSchema: ZodType<ServiceArea[]> = createRoadListSchema(
  z.object({
    id: z.string(),
    ...pointShape,
    name: z.string(),
    // The price of an unknown fuel is omitted.
    prices: z
      .array(fuelPriceSchema.nullable().catch(null))
      .transform(prices => prices.filter(price => price !== null)),
  }),
);

/** A road has thousands of vertices, and a tuple schema for each would slow down the launch. */
function isPolyline(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length >= 2 &&
    value.every(vertex => Array.isArray(vertex) && vertex.every(Number.isFinite))
  );
}

const segmentSchema: ZodType<RoadSegment> = z.object({
  id: z.string(),
  ...rangeShape,
  fromJunction: z.string(),
  toJunction: z.string(),
  polyline: z.custom<RoadSegment['polyline']>(isPolyline),
});

const roadSchema: ZodType<Road> = z.object({
  name: z.string(),
  attribution: z.string(),
  provinces: z.array(z.string()),
  destinations: destinationsSchema,
  branches: z.array(z.object({ name: z.string(), destinations: destinationsSchema })).default([]),
  timeZone: z.string().default(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
});

export const staticDataSchema: ZodType<StaticData> = z.object({
  version: z.string(),
  road: roadSchema,
  segments: z.array(segmentSchema),
  checkpoints: checkpointsSchema,
  cameras: camerasSchema,
  serviceAreas: serviceAreasSchema,
});

export const feedVersionSchema: ZodType<FeedVersion> = z.object({
  version: z.string(),
  plannedVersion: z.string().default(''),
  staleSections: z.array(z.string()).default([]),
});

export const usualTravelTimesSchema: ZodType<UsualTravelTimes> = z.object({
  weekday: z.number(),
  sections: z.array(z.object({ segmentId: z.string(), minutes: z.array(z.number().nullable()) })),
});

export const travelTimesSchema: ZodType<TravelTime[]> = z.array(
  z.object({
    segmentId: z.string(),
    minutes: z.number(),
    freeFlowMinutes: z.number(),
    speedState: z.enum(speedStateValues).catch('slow'),
    trend: z.enum(trendValues).catch('stable'),
    updatedAt: z.string(),
  }),
);

export const forecastsSchema: ZodType<Forecast[]> = z.array(
  z.object({
    province: z.string(),
    date: z.string(),
    icon: z.enum([...forecastIconValues, 'unknown']).catch('unknown'),
    minC: z.number(),
    maxC: z.number(),
    rainPct: z.number(),
    windKmh: z.number(),
    updatedAt: z.string(),
  }),
);
