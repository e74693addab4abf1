import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';

import type {
  DeviceStatus,
  Report,
  ReportRequest,
  Rescue,
  RescueRequest,
} from '../../src/shared/api/types';
import type { MockData } from './mockData';

type ReportFields = Omit<ReportRequest, 'photos'>;

const requireDeviceId = createMiddleware(async (context, next) =>
  context.req.header('X-Device-Id')
    ? next()
    : context.json({ detail: 'The X-Device-Id header is required.' }, 401),
);

export function getStatusUpdate<Status>(record: {
  id: string;
  status: Status;
  statusUpdatedAt: string;
}): typeof record {
  return { id: record.id, status: record.status, statusUpdatedAt: record.statusUpdatedAt };
}

/** `statusUpdatedAt` always increases, even while a test's clock stands still. */
export function changeStatus<Record extends Report | Rescue>(
  record: Record,
  status: Record['status'],
): void {
  const updatedAtMs = Math.max(Date.now(), Date.parse(record.statusUpdatedAt) + 1);
  record.status = status;
  record.statusUpdatedAt = new Date(updatedAtMs).toISOString();
}

/** The mock trusts its input. A `refuse` fault stands in for a validation error. */
function parseReport(form: FormData): Report {
  const fields: unknown = Object.fromEntries(form);
  const { id, category, direction, km, text, contactPhone, createdAt } = fields as ReportFields;
  const now = new Date().toISOString();
  return {
    id,
    category,
    direction: direction ?? null,
    km: form.get('km') ? Number(km) : null,
    text,
    photoUrls: form.getAll('photos').map((_photo, index) => `/reports/${id}/photos/${index}`),
    contactPhone: contactPhone ?? null,
    createdAt: createdAt ?? now,
    status: 'pending',
    statusUpdatedAt: now,
  };
}

export function createSubmissionRoutes(data: MockData): Hono {
  const routes = new Hono();

  routes.post('/reports', requireDeviceId, async context => {
    const report = parseReport(await context.req.formData());
    const storedReport = data.reports.find(({ id }) => id === report.id);
    if (storedReport) {
      return context.json(storedReport, 200);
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
    }
    return report.status === 'withdrawn'
      ? context.json(report, 200)
      : context.json(getStatusUpdate(report), 409);
  });

  routes.post('/rescue', requireDeviceId, async context => {
    const request = await context.req.json<RescueRequest>();
    const details = { accuracyM: null, direction: null, km: null, ...request };
    const storedRescue = data.rescues.find(({ id }) => id === request.id);
    if (storedRescue) {
      if (storedRescue.status !== 'closed') {
        Object.assign(storedRescue, details);
      }
      return context.json(storedRescue, 200);
    }
    const now = new Date().toISOString();
    const rescue: Rescue = { ...details, createdAt: now, status: 'sent', statusUpdatedAt: now };
    data.rescues.push(rescue);
    return context.json(rescue, 201);
  });

  routes.get('/status', requireDeviceId, context => {
    const status: DeviceStatus = {
      reports: data.reports.map(getStatusUpdate),
      rescues: data.rescues.map(getStatusUpdate),
    };
    return context.json(status);
  });

  return routes;
}
