import type { Client } from 'openapi-fetch';

import { type ApiResult, ApiError, getDataOrThrow } from './apiError';
import { createConditionalRead, READ_TIMEOUT_MS } from './conditionalRead';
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

/** Some captive portals answer every request with a JSON object of their own. */
function requireList<Item>(result: ApiResult<Item[]>): ApiResult<Item[]> {
  if (result.response.ok && !Array.isArray(result.data)) {
    throw new ApiError(result.response);
  }
  return result;
}

function requireVersion<Data extends { version: string }>(
  result: ApiResult<Data>,
): ApiResult<Data> {
  if (result.response.ok && typeof result.data?.version !== 'string') {
    throw new ApiError(result.response);
  }
  return result;
}

export function createRoadApi(client: Client<paths>): RoadApi {
  return {
    getFeedVersion: createConditionalRead(async options =>
      requireVersion(await client.GET('/feed/version', options)),
    ),
    getStaticData: createConditionalRead(async options =>
      // openapi-fetch widens the tuples of `polyline` to arrays.
      requireVersion((await client.GET('/static', options)) as ApiResult<StaticData>),
    ),
    getEvents: createConditionalRead(async options =>
      requireList(await client.GET('/events', options)),
    ),
    getTravelTimes: createConditionalRead(async options =>
      requireList(await client.GET('/traveltimes', options)),
    ),
    getForecasts: createConditionalRead(async options =>
      requireList(await client.GET('/forecasts', options)),
    ),
    getCameras: createConditionalRead(async options =>
      requireList(await client.GET('/cameras', options)),
    ),
    getCameraFrames: async cameraId => {
      const result = await runWithTimeout(READ_TIMEOUT_MS, signal =>
        client.GET('/cameras/{id}/frames', { params: { path: { id: cameraId } }, signal }),
      );
      return getDataOrThrow(requireList(result));
    },
  };
}
