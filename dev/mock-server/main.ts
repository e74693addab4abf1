import { type HttpBindings, serve } from '@hono/node-server';
import { Hono } from 'hono';
import { Server as SocketServer } from 'socket.io';

import type { ServerEvents } from '../../src/shared/api/socketServices';
import { createDemoData } from '../demo-data/createDemoData';
import { createControlRoutes } from './controlRoutes';
import { createHttpHandler } from './createHttpHandler';
import { createMockServer } from './createMockServer';

const port = Number(process.env.SERVER_PORT ?? 8000);

const sockets = new SocketServer<object, ServerEvents>({ transports: ['websocket'] });
const mockServer = createMockServer(createDemoData(), {
  'report:status': update => sockets.emit('report:status', update),
  'rescue:status': update => sockets.emit('rescue:status', update),
  'road:alert': event => sockets.emit('road:alert', event),
  'road:clear': change => sockets.emit('road:clear', change),
  'road:checkpoints': change => sockets.emit('road:checkpoints', change),
  'road:delay': travelTime => sockets.emit('road:delay', travelTime),
});

const app = new Hono<{ Bindings: HttpBindings }>();
app.route('/control', createControlRoutes(mockServer));
app.all('*', createHttpHandler(mockServer));

const httpServer = serve({ fetch: app.fetch, port, hostname: '127.0.0.1' }, address => {
  console.log(`Mock server: http://localhost:${address.port} (GET /control lists the switches)`);
});
sockets.attach(httpServer);
