/** The server answered, but not with the expected success. */
export class ApiError extends Error {
  readonly status: number;

  constructor(response: Response) {
    super(`Unexpected response with HTTP status ${response.status} from ${response.url}`);
    this.name = 'ApiError';
    this.status = response.status;
  }
}

export interface ApiResult<Data> {
  data?: Data;
  response: Response;
}

export function getDataOrThrow<Data>({ data, response }: ApiResult<Data>): Data {
  if (!response.ok || !data) {
    throw new ApiError(response);
  }
  return data;
}
