import { z } from 'zod';

import { createErrorResponse } from './createErrorResponse';

export const faultSchema = z.discriminatedUnion('type', [
  /** Handles the request after `delayMs`. */
  z.object({ type: z.literal('delay'), delayMs: z.number().nonnegative() }),
  /** Replies with `status`, and stores nothing. */
  z.object({ type: z.literal('refuse'), status: z.int().min(400).max(599) }),
  /** Fails at once, like a refused connection. */
  z.object({ type: z.literal('unreachable') }),
  /** Stays pending until the client aborts. */
  z.object({ type: z.literal('no_answer') }),
  /** Handles the request, then drops the connection. */
  z.object({ type: z.literal('lost_reply') }),
  /** Replies 200 with a captive portal's page, or with half of the JSON. */
  z.object({ type: z.literal('malformed'), body: z.enum(['html', 'truncated_json']) }),
]);

export type Fault = z.infer<typeof faultSchema>;

/** Without `delayMs`, it only ever rejects. */
function waitUnlessAborted(signal: AbortSignal, delayMs?: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = delayMs === undefined ? undefined : setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new DOMException('The request was aborted', 'AbortError'));
    });
  });
}

/** A 304 has no body to truncate. */
function removeEtagHeader(request: Request): Request {
  const headers = new Headers(request.headers);
  headers.delete('If-None-Match');
  return new Request(request, { headers });
}

async function truncateBody(response: Response): Promise<Response> {
  const body = await response.text();
  return new Response(body.slice(0, body.length / 2), { headers: response.headers });
}

export async function handleWithFault(
  fault: Fault,
  request: Request,
  handleRequest: (request: Request) => Promise<Response>,
): Promise<Response> {
  switch (fault.type) {
    case 'delay':
      await waitUnlessAborted(request.signal, fault.delayMs);
      return handleRequest(request);
    case 'no_answer':
      await waitUnlessAborted(request.signal);
      return handleRequest(request);
    case 'refuse':
      return createErrorResponse(fault.status, 'Simulated refusal.');
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'lost_reply':
      await handleRequest(request);
      throw new TypeError('Network request failed');
    case 'malformed':
      if (fault.body === 'html') {
        const headers = { 'Content-Type': 'text/html' };
        return new Response('<html><body>Sign in to the Wi-Fi</body></html>', { headers });
      }
      return truncateBody(await handleRequest(removeEtagHeader(request)));
  }
}
