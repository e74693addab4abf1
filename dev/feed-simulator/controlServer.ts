import { serve, type ServerType } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';

import type { FeedSimulator } from './createFeedSimulator';

const roadPointSchema = z.object({ direction: z.enum(['E', 'W']), km: z.number() });

/** Lets the preview's panel add an accident, which only the simulator can keep in its snapshots. */
export function startControlServer(simulator: FeedSimulator, port: number): ServerType {
  const app = new Hono().basePath('/feed-simulator');
  app.get('/health', context => context.body(null, 204));
  app.post('/accidents', async context => {
    await simulator.publishAccident(roadPointSchema.parse(await context.req.json()));
    return context.body(null, 204);
  });
  return serve({ fetch: app.fetch, port, hostname: '127.0.0.1', overrideGlobalObjects: false });
}
