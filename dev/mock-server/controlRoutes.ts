import { Hono } from 'hono';
import { z } from 'zod';

import { reportStatusValues, rescueStatusValues } from '../../src/shared/api/schema';
import type { TrafficEvent } from '../../src/shared/api/types';
import { createEvent } from '../testing/factories';
import type { MockServer } from './createMockServer';
import { faultSchema } from './faults';

const USAGE = `POST   /control/fault[?path=/reports]  {"type":"delay","delayMs":5000}
                                       {"type":"refuse","status":503}
                                       {"type":"malformed","body":"html"|"truncated_json"}
                                       {"type":"unreachable"|"no_answer"|"lost_reply"}
DELETE /control/fault                  Removes every fault
POST   /control/version                Changes the feed version
POST   /control/reports/{id}/status    {"status":"received"}, and emits report:status
POST   /control/rescues/{id}/status    {"status":"dispatched"}, and emits rescue:status
POST   /control/events                 {"type":"accident","startKm":12}, and emits road:alert
GET    /control/state                  The stored reports and rescue requests, and the request log
`;

const reportChangeSchema = z.object({ status: z.enum(reportStatusValues) });
const rescueChangeSchema = z.object({ status: z.enum(rescueStatusValues) });

export function createControlRoutes(server: MockServer): Hono {
  const routes = new Hono();

  routes.get('/', context => context.text(USAGE));

  routes.get('/state', context => {
    const { reports, rescues } = server.data;
    const requests = server.requests.map(({ method, path, status }) => ({ method, path, status }));
    return context.json({ reports, rescues, requests });
  });

  routes.post('/fault', async context => {
    server.setFault(faultSchema.parse(await context.req.json()), context.req.query('path'));
    return context.body(null, 204);
  });

  routes.delete('/fault', context => {
    server.clearFaults();
    return context.body(null, 204);
  });

  routes.post('/version', context => {
    server.changeVersion();
    return context.body(null, 204);
  });

  routes.post('/reports/:id/status', async context => {
    const { status } = reportChangeSchema.parse(await context.req.json());
    server.setReportStatus(context.req.param('id'), status);
    return context.body(null, 204);
  });

  routes.post('/rescues/:id/status', async context => {
    const { status } = rescueChangeSchema.parse(await context.req.json());
    server.setRescueStatus(context.req.param('id'), status);
    return context.body(null, 204);
  });

  routes.post('/events', async context => {
    server.publishEvent(createEvent(await context.req.json<Partial<TrafficEvent>>()));
    return context.body(null, 204);
  });

  routes.onError((error, context) => {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    return context.text(`${cause}\n`, 400);
  });

  return routes;
}
