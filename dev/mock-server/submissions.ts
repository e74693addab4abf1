/** What the report and rescue routes share. */
import { createMiddleware } from 'hono/factory';
import { z } from 'zod';

import { isPhoneNumber, normalizePhoneNumber } from '../../src/domain/formInput';
import { directionValues } from '../../src/shared/api/schema';
import type { Report, Rescue } from '../../src/shared/api/types';
import { createErrorResponse } from './createErrorResponse';

const MAX_KM = 2000;

export const phoneSchema = z.string().overwrite(normalizePhoneNumber).refine(isPhoneNumber);

export const submissionShape = {
  id: z.uuid(),
  branch: z.string().nullable().default(null),
  direction: z.enum(directionValues).nullable().default(null),
  km: z.coerce.number().min(0).max(MAX_KM).nullable().default(null),
};

export const requireDeviceId = createMiddleware(async (context, next) =>
  z.uuid().safeParse(context.req.header('X-Device-Id')).success
    ? next()
    : createErrorResponse(401, 'The X-Device-Id header must be a UUID.'),
);

export function createValidationResponse(error: z.ZodError): Response {
  return createErrorResponse(400, 'The request is invalid.', z.flattenError(error).fieldErrors);
}

export function getStatusUpdate<Submission extends Report | Rescue>(
  submission: Submission,
): Pick<Submission, 'id' | 'number' | 'status' | 'statusUpdatedAt'> {
  const { id, number, status, statusUpdatedAt } = submission;
  return { id, number, status, statusUpdatedAt };
}

/** `statusUpdatedAt` always increases, even while a test's clock stands still. */
export function changeStatus<Submission extends Report | Rescue>(
  submission: Submission,
  status: Submission['status'],
): void {
  const updatedAtMs = Math.max(Date.now(), Date.parse(submission.statusUpdatedAt) + 1);
  submission.status = status;
  submission.statusUpdatedAt = new Date(updatedAtMs).toISOString();
}
