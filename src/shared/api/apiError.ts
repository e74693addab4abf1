import { z, type ZodType } from 'zod';

/** Something answered, but not with the expected success. */
export class ApiError extends Error {
  readonly status: number;

  constructor(response: Response, reason = 'Unexpected response') {
    super(`${reason} with HTTP status ${response.status} from ${response.url}`);
    this.name = 'ApiError';
    this.status = response.status;
  }
}

/**
 * - `offline`: the phone has no network.
 * - `server`: the server replied with an error status.
 * - `unreachable`: no valid reply arrived, for which either side may be responsible.
 */
export type FailureKind = 'offline' | 'server' | 'unreachable';

export function getFailureKind(error: unknown, isConnected: boolean): FailureKind {
  if (!isConnected) {
    return 'offline';
  }
  return error instanceof ApiError && error.status >= 400 ? 'server' : 'unreachable';
}

export interface ApiResult<Data = unknown> {
  data?: Data;
  response: Response;
}

export function getDataOrThrow<Data>({ data, response }: ApiResult<Data>): Data {
  if (!response.ok || !data) {
    throw new ApiError(response);
  }
  return data;
}

/** Also rejects a successful reply of another shape, such as a captive portal's. */
export function parseReply<Data>(schema: ZodType<Data>, result: ApiResult): Data {
  const { success, data, error } = schema.safeParse(getDataOrThrow(result));
  if (!success) {
    throw new ApiError(result.response, `Invalid body (${z.prettifyError(error)})`);
  }
  return data;
}
