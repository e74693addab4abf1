import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Handler } from 'hono';

import type { MockServer } from './createMockServer';

/** Serves `server` over HTTP, where a simulated network failure is a dropped connection. */
export function createHttpHandler(server: MockServer): Handler<{ Bindings: HttpBindings }> {
  return context =>
    server.fetch(context.req.raw).catch(() => {
      context.env.outgoing.destroy();
      return RESPONSE_ALREADY_SENT;
    });
}
