import createClient from 'openapi-fetch';

import { createRoadApi, type RoadApi } from './roadApi';
import type { paths } from './schema';
import { createSubmissionsApi, type SubmissionsApi } from './submissionsApi';

export type ApiClient = RoadApi & SubmissionsApi;

interface ApiClientOptions {
  baseUrl: string;
  deviceId: string;
  fetch: (request: Request) => Promise<Response>;
}

export function createApiClient({ baseUrl, deviceId, fetch }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch, headers: { 'X-Device-Id': deviceId } });
  return { ...createRoadApi(client), ...createSubmissionsApi(client) };
}
