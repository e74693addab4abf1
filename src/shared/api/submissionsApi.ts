import type { Client } from 'openapi-fetch';
import type { ZodType } from 'zod';

import { SECOND_MS } from '../constants/units';
import type { UploadPart } from '../services';
import { ApiError, type ApiResult, parseReply } from './apiError';
import { READ_TIMEOUT_MS } from './conditionalRead';
import { runWithTimeout } from './runWithTimeout';
import type { paths } from './schema';
import {
  deviceStatusSchema,
  reportStatusUpdateSchema,
  rescueStatusUpdateSchema,
} from './submissionSchemas';
import type {
  DeviceStatus,
  ReportRequest,
  ReportStatusUpdate,
  RescueRequest,
  RescueStatusUpdate,
} from './types';

/** Enough for three full-size photos at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 150 * SECOND_MS;
const RESCUE_TIMEOUT_MS = 8 * SECOND_MS;
const HTTP_CONFLICT = 409;
const HTTP_SERVICE_UNAVAILABLE = 503;

type ReportFields = Omit<ReportRequest, 'photos'>;

export interface SubmissionsApi {
  createReport: (
    fields: ReportFields,
    photos: UploadPart[],
    cancelSignal: AbortSignal,
  ) => Promise<ReportStatusUpdate>;
  /** False only if the server says so: a proxy may block `/health`, and 1.0.0 has no `storage`. */
  canStorePhotos: (cancelSignal: AbortSignal) => Promise<boolean>;
  /** Resolves to the report's current status, which is not `withdrawn` if the desk was first. */
  withdrawReport: (id: string) => Promise<ReportStatusUpdate>;
  requestRescue: (request: RescueRequest) => Promise<RescueStatusUpdate>;
  /** Resolves to the request's current status, which is `closed` if the desk was first. */
  cancelRescue: (id: string) => Promise<RescueStatusUpdate>;
  getDeviceStatus: () => Promise<DeviceStatus>;
}

function createReportFormData(fields: ReportFields, photos: UploadPart[]): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) {
      formData.append(name, String(value));
    }
  }
  // React Native's FormData takes a file reference, which the standard type does not declare.
  photos.forEach(photo => formData.append('photos', photo as UploadPart & Blob));
  return formData;
}

/** A captive portal's reply can also be a 200, so only the echoed `id` proves delivery. */
function getConfirmationOrThrow<Data extends { id: string }>(
  schema: ZodType<Data>,
  result: ApiResult,
  id: string,
): Data {
  const data = parseReply(schema, result);
  if (data.id !== id) {
    throw new ApiError(result.response);
  }
  return data;
}

export function createSubmissionsApi(client: Client<paths>): SubmissionsApi {
  return {
    createReport: async (fields, photos, cancelSignal) => {
      const bodySerializer = (): FormData => createReportFormData(fields, photos);
      const result = await runWithTimeout(
        UPLOAD_TIMEOUT_MS,
        signal => client.POST('/reports', { body: fields, bodySerializer, signal }),
        cancelSignal,
      );
      return getConfirmationOrThrow(reportStatusUpdateSchema, result, fields.id);
    },
    canStorePhotos: async cancelSignal => {
      const { data, response } = await runWithTimeout(
        READ_TIMEOUT_MS,
        signal => client.GET('/health', { signal }),
        cancelSignal,
      );
      return response.status !== HTTP_SERVICE_UNAVAILABLE && data?.storage !== false;
    },
    withdrawReport: async id => {
      const result = await runWithTimeout(READ_TIMEOUT_MS, signal =>
        client.POST('/reports/{id}/withdraw', { params: { path: { id } }, signal }),
      );
      if (result.response.status === HTTP_CONFLICT) {
        return reportStatusUpdateSchema.parse(result.error);
      }
      return getConfirmationOrThrow(reportStatusUpdateSchema, result, id);
    },
    requestRescue: async request => {
      const result = await runWithTimeout(RESCUE_TIMEOUT_MS, signal =>
        client.POST('/rescue', { body: request, signal }),
      );
      return getConfirmationOrThrow(rescueStatusUpdateSchema, result, request.id);
    },
    cancelRescue: async id => {
      const result = await runWithTimeout(RESCUE_TIMEOUT_MS, signal =>
        client.POST('/rescue/{id}/cancel', { params: { path: { id } }, signal }),
      );
      return getConfirmationOrThrow(rescueStatusUpdateSchema, result, id);
    },
    getDeviceStatus: async () =>
      parseReply(
        deviceStatusSchema,
        await runWithTimeout(READ_TIMEOUT_MS, signal => client.GET('/status', { signal })),
      ),
  };
}
