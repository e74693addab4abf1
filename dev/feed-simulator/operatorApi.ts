import createClient from 'openapi-fetch';

import { getDataOrThrow } from '../../src/shared/api/apiError';
import type { paths } from '../../src/shared/api/schema';
import type { FeedDocument } from './feedTypes';

interface OperatorApi {
  /** Rejects when the server refuses any record. */
  publishDocument: (document: FeedDocument) => Promise<void>;
  uploadFrame: (
    cameraId: string,
    jpeg: Uint8Array<ArrayBuffer>,
    capturedAtMs: number,
  ) => Promise<void>;
}

export function createOperatorApi(baseUrl: string, token: string): OperatorApi {
  const client = createClient<paths>({ baseUrl, headers: { Authorization: `Token ${token}` } });
  return {
    publishDocument: async body => {
      const { errors } = getDataOrThrow(await client.POST('/operator/feed', { body }));
      if (errors.length > 0) {
        throw new Error(`The server refused feed records: ${JSON.stringify(errors)}`);
      }
    },
    uploadFrame: async (cameraId, jpeg, capturedAtMs) => {
      const image = new Blob([jpeg], { type: 'image/jpeg' });
      const capturedAt = new Date(capturedAtMs).toISOString();
      const form = new FormData();
      form.append('image', image, 'frame.jpg');
      form.append('capturedAt', capturedAt);
      const result = await client.POST('/operator/cameras/{id}/frames', {
        params: { path: { id: cameraId } },
        body: { image, capturedAt },
        bodySerializer: () => form,
      });
      getDataOrThrow(result);
    },
  };
}
