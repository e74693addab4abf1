import { z, type ZodType } from 'zod';

import { reportStatusValues, rescueStatusValues } from './schema';
import type { DeviceStatus, ReportStatusUpdate, RescueStatusUpdate } from './types';

const statusUpdateShape = { id: z.string(), statusUpdatedAt: z.string() };

export const reportStatusUpdateSchema = z.object({
  ...statusUpdateShape,
  awaitsPhotos: z.boolean().optional(),
  status: z.enum([...reportStatusValues, 'unknown']).catch('unknown'),
}) satisfies ZodType<ReportStatusUpdate>;

export const rescueStatusUpdateSchema = z.object({
  ...statusUpdateShape,
  number: z.number().optional(),
  status: z.enum([...rescueStatusValues, 'unknown']).catch('unknown'),
}) satisfies ZodType<RescueStatusUpdate>;

export const deviceStatusSchema: ZodType<DeviceStatus> = z.object({
  reports: z.array(reportStatusUpdateSchema),
  rescues: z.array(rescueStatusUpdateSchema),
});
