import type { ZodType } from 'zod';

import { type ApiResult, parseReply } from './apiError';
import { runWithTimeout } from './runWithTimeout';

export const READ_TIMEOUT_MS = 15_000;
const HTTP_NOT_MODIFIED = 304;

type ReadOptions = {
  headers: { 'If-None-Match'?: string };
  signal: AbortSignal;
};

/**
 * Wraps one GET so that an unchanged resource costs only its headers.
 * The ETag is kept only after the body has parsed, so a cut-off reply is never revalidated.
 */
export function createConditionalRead<Data>(
  schema: ZodType<Data>,
  sendRequest: (options: ReadOptions) => Promise<ApiResult>,
): () => Promise<Data> {
  let latest: { etag: string | undefined; data: Data } | undefined;

  return async () => {
    const previous = latest;
    const result = await runWithTimeout(READ_TIMEOUT_MS, signal =>
      sendRequest({ headers: { 'If-None-Match': previous?.etag }, signal }),
    );
    if (previous && result.response.status === HTTP_NOT_MODIFIED) {
      return previous.data;
    }
    const data = parseReply(schema, result);
    latest = { etag: result.response.headers.get('ETag') ?? undefined, data };
    return data;
  };
}
