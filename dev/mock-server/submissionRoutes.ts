import { Hono } from 'hono';

import type { DeviceStatus } from '../../src/shared/api/types';
import type { MockData } from './mockData';
import { createReportRoutes, getReportStatusUpdate } from './reportRoutes';
import { createRescueRoutes } from './rescueRoutes';
import { getStatusUpdate, requireDeviceId } from './submissions';

export function createSubmissionRoutes(data: MockData): Hono {
  const routes = new Hono()
    .route('/', createReportRoutes(data))
    .route('/', createRescueRoutes(data));

  routes.get('/status', requireDeviceId, context => {
    const status: DeviceStatus = {
      reports: data.reports.map(getReportStatusUpdate),
      rescues: data.rescues.map(getStatusUpdate),
    };
    return context.json(status);
  });

  // The app reads only this field.
  routes.get('/health', context => context.json({ storage: data.canStorePhotos }));

  return routes;
}
