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
} from './types';

export interface RoadApi {
  getFeedVersion: () => Promise<FeedVersion>;
  getStaticData: () => Promise<StaticData>;
  getEvents: () => Promise<TrafficEvent[]>;
  getTravelTimes: () => Promise<TravelTime[]>;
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
    getTravelTimes: createConditionalRead(travelTimesSchema, options =>
      client.GET('/traveltimes', options),
    ),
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
