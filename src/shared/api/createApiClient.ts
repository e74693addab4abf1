import createClient from 'openapi-fetch';

import { createOperatorApi, type OperatorApi } from './operatorApi';
import { createRoadApi, type RoadApi } from './roadApi';
import type { paths } from './schema';

export type ApiClient = RoadApi & OperatorApi;

interface ApiClientOptions {
  baseUrl: string;
  deviceId: string;
  fetch: (request: Request) => Promise<Response>;
}

export function createApiClient({ baseUrl, deviceId, fetch }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch, headers: { 'X-Device-Id': deviceId } });
  return { ...createRoadApi(client), ...createOperatorApi(client) };
}
