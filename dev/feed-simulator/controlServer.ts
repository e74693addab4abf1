import { serve, type ServerType } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';

import type { FeedSimulator } from './createFeedSimulator';
import { MANUAL_KINDS } from './manualKinds';

const entrySchema = z.object({
  kind: z.enum(MANUAL_KINDS),
  branch: z.string().nullable().default(null),
  direction: z.enum(['E', 'W']),
  km: z.number(),
});

/** Lets the preview's panel add events, which only the simulator can keep in its snapshots. */
export function startControlServer(simulator: FeedSimulator, port: number): ServerType {
  const app = new Hono().basePath('/feed-simulator');
  app.get('/health', context => context.body(null, 204));
  app.post('/events', async context => {
    const { kind, ...point } = entrySchema.parse(await context.req.json());
    await simulator.addEntry(kind, point);
    return context.body(null, 204);
  });
  app.delete('/events', async context => {
    await simulator.clearEntries();
    return context.body(null, 204);
  });
  return serve({ fetch: app.fetch, port, hostname: '127.0.0.1', overrideGlobalObjects: false });
}
