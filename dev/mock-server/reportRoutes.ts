import { Hono } from 'hono';
import { z } from 'zod';

import { countCodePoints, normalizeText } from '../../src/domain/formInput';
import {
  MAX_PHOTO_COUNT,
  MAX_TEXT_LENGTH,
  MIN_TEXT_LENGTH,
} from '../../src/features/reports/constants';
import { reportCategoryValues } from '../../src/shared/api/schema';
import type { Report, ReportStatusUpdate } from '../../src/shared/api/types';
import { REPORT_SUBTYPES } from '../../src/store/reportsStore';
import type { MockData } from './mockData';
import {
  changeStatus,
  createValidationResponse,
  getStatusUpdate,
  phoneSchema,
  requireDeviceId,
  submissionShape,
} from './submissions';

const reportRequestSchema = z.object({
  ...submissionShape,
  category: z.enum(reportCategoryValues),
  subtype: z.enum(REPORT_SUBTYPES).nullable().default(null),
  text: z
    .string()
    .overwrite(normalizeText)
    .refine(
      text => countCodePoints(text) >= MIN_TEXT_LENGTH && countCodePoints(text) <= MAX_TEXT_LENGTH,
    ),
  contactPhone: phoneSchema.nullable().default(null),
  createdAt: z.iso.datetime({ offset: true }).optional(),
  sentAt: z.iso.datetime({ offset: true }).optional(),
  photos: z.array(z.instanceof(Blob)).max(MAX_PHOTO_COUNT),
});

function createReport(request: z.infer<typeof reportRequestSchema>, number: number): Report {
  const now = new Date().toISOString();
  const { photos, createdAt = now, sentAt = now, ...fields } = request;
  const ageMs = Math.max(0, Date.parse(sentAt) - Date.parse(createdAt));
  return {
    ...fields,
    number,
    photoUrls: [],
    awaitsPhotos: photos.length > 0,
    createdAt: new Date(Date.now() - ageMs).toISOString(),
    status: 'pending',
    statusUpdatedAt: now,
  };
}

export function getReportStatusUpdate(report: Report): ReportStatusUpdate {
  return { ...getStatusUpdate(report), awaitsPhotos: report.awaitsPhotos };
}

export function createReportRoutes(data: MockData): Hono {
  const routes = new Hono();

  routes.post('/reports', requireDeviceId, async context => {
    const form = await context.req.formData();
    const request = reportRequestSchema.safeParse({
      // As on the real server, an empty field is an absent one.
      ...Object.fromEntries([...form].filter(([, value]) => value !== '')),
      photos: form.getAll('photos'),
    });
    if (!request.success) {
      return createValidationResponse(request.error);
    }
    const { id, subtype, photos } = request.data;
    const storedReport = data.reports.find(report => report.id === id);
    const report = storedReport ?? createReport(request.data, data.reports.length + 1);
    if (report.awaitsPhotos && data.canStorePhotos) {
      report.photoUrls = photos.map((_photo, index) => `/reports/${id}/photos/${index}`);
      report.awaitsPhotos = false;
    }
    if (storedReport) {
      return context.json(report, 200);
    }
    if (report.awaitsPhotos && subtype === null) {
      return context.json({ detail: 'Photos cannot be stored. Retry later.' }, 503);
    }
    data.reports.push(report);
    return context.json(report, 201);
  });

  routes.post('/reports/:id/withdraw', requireDeviceId, context => {
    const report = data.reports.find(({ id }) => id === context.req.param('id'));
    if (!report) {
      return context.notFound();
    }
    if (report.status === 'pending') {
      changeStatus(report, 'withdrawn');
      report.awaitsPhotos = false;
    }
    return report.status === 'withdrawn'
      ? context.json(report, 200)
      : context.json(getReportStatusUpdate(report), 409);
  });

  return routes;
}
