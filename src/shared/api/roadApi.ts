import type { Client } from 'openapi-fetch';

import { parseReply } from './apiError';
import { createConditionalRead, READ_TIMEOUT_MS } from './conditionalRead';
import {
  cameraFramesSchema,
  camerasSchema,
  eventsSchema,
  feedVersionSchema,
  forecastsSchema,
  staticDataSchema,
  travelTimesSchema,
  usualTravelTimesSchema,
} from './roadSchemas';
import { runWithTimeout } from './runWithTimeout';
import type { paths } from './schema';
import type {
  Camera,
  CameraFrame,
  FeedVersion,
  Forecast,
  StaticData,
  TrafficEvent,
  TravelTime,
  UsualTravelTimes,
} from './types';

export interface RoadApi {
  getFeedVersion: () => Promise<FeedVersion>;
  getStaticData: () => Promise<StaticData>;
  getEvents: () => Promise<TrafficEvent[]>;
  getPlannedEvents: () => Promise<TrafficEvent[]>;
  getTravelTimes: () => Promise<TravelTime[]>;
  /** `weekday` is 1 for Monday to 7 for Sunday, in the road's time zone. */
  getUsualTravelTimes: (weekday: number) => Promise<UsualTravelTimes>;
  getForecasts: () => Promise<Forecast[]>;
  getCameras: () => Promise<Camera[]>;
  getCameraFrames: (cameraId: string) => Promise<CameraFrame[]>;
}

export function createRoadApi(client: Client<paths>): RoadApi {
  return {
    getFeedVersion: createConditionalRead(feedVersionSchema, options =>
      client.GET('/feed/version', options),
    ),
    getStaticData: createConditionalRead(staticDataSchema, options =>
      client.GET('/static', options),
    ),
    getEvents: createConditionalRead(eventsSchema, options => client.GET('/events', options)),
    getPlannedEvents: createConditionalRead(eventsSchema, options =>
      client.GET('/events/planned', options),
    ),
    getTravelTimes: createConditionalRead(travelTimesSchema, options =>
      client.GET('/traveltimes', options),
    ),
    getUsualTravelTimes: async weekday => {
      const result = await runWithTimeout(READ_TIMEOUT_MS, signal =>
        client.GET('/traveltimes/usual/{weekday}', { params: { path: { weekday } }, signal }),
      );
      return parseReply(usualTravelTimesSchema, result);
    },
    getForecasts: createConditionalRead(forecastsSchema, options =>
      client.GET('/forecasts', options),
    ),
    getCameras: createConditionalRead(camerasSchema, options => client.GET('/cameras', options)),
    getCameraFrames: async cameraId => {
      const result = await runWithTimeout(READ_TIMEOUT_MS, signal =>
        client.GET('/cameras/{id}/frames', { params: { path: { id: cameraId } }, signal }),
      );
      return parseReply(cameraFramesSchema, result);
    },
  };
}
