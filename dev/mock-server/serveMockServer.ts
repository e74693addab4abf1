import { type HttpBindings, serve } from '@hono/node-server';
import { Hono } from 'hono';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Server as SocketServer } from 'socket.io';
import { z } from 'zod';

import { createControlRoutes } from './controlRoutes';
import { createHttpHandler } from './createHttpHandler';
import { createMockServer, type MockServer } from './createMockServer';
import type { MockData } from './mockData';

const socketAuthSchema = z.object({ deviceId: z.uuid() });

export interface ListeningMockServer extends MockServer {
  url: string;
  getSocketCount: () => number;
  close: () => Promise<void>;
}

/** Serves a mock server over HTTP and Socket.IO on localhost. `port` 0 selects a free port. */
export async function serveMockServer(
  data: Partial<MockData>,
  port: number,
): Promise<ListeningMockServer> {
  const sockets = new SocketServer({ transports: ['websocket'] });
  sockets.use(({ handshake }, next) => {
    const { success } = socketAuthSchema.safeParse(handshake.auth);
    next(success ? undefined : new Error('auth.deviceId must be a UUID.'));
  });
  const mockServer = createMockServer(data, (name, payload) => sockets.emit<string>(name, payload));

  const app = new Hono<{ Bindings: HttpBindings }>();
  app.route('/control', createControlRoutes(mockServer));
  app.all('*', createHttpHandler(mockServer));

  const httpServer = serve({ fetch: app.fetch, port, hostname: '127.0.0.1' });
  sockets.attach(httpServer);
  await once(httpServer, 'listening');
  return {
    ...mockServer,
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    getSocketCount: () => sockets.sockets.sockets.size,
    close: () => sockets.close(),
  };
}
