import { type HttpBindings, serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { readSceneFrame } from '../../dev/demo-data/cameraFrames';
import { createDemoData } from '../../dev/demo-data/createDemoData';
import type { EmitServerEvent } from '../../dev/fakes/socket';
import { createHttpHandler } from '../../dev/mock-server/createHttpHandler';
import { createMockServer, type MockServer } from '../../dev/mock-server/createMockServer';

export interface DemoServer extends MockServer {
  baseUrl: string;
  stop: () => void;
}

/** The mock server with the demo data, on a free port. It also serves the fake picker's photos. */
export async function startDemoServer(emitEvent: EmitServerEvent): Promise<DemoServer> {
  const mockServer = createMockServer(createDemoData(), emitEvent);
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.use(cors({ exposeHeaders: ['ETag'], maxAge: 600 }));
  app.get('/fake-photos/:id', context => {
    const isEven = /[02468]$/.test(context.req.param('id'));
    const photo = readSceneFrame(isEven ? 'queue' : 'roadworks', 0);
    return context.body(photo, 200, { 'Content-Type': 'image/jpeg' });
  });
  app.all('*', createHttpHandler(mockServer));

  const httpServer = serve({ fetch: app.fetch, port: 0, hostname: '127.0.0.1' }) as Server;
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  return {
    ...mockServer,
    baseUrl: `http://127.0.0.1:${port}`,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
