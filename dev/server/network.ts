import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 180_000;

/** Resolves to the port that was bound. Port 0 takes any free one. Rejects when it is in use. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

/** `signal` ends the wait early, for when the process that should respond has exited. */
export async function waitUntilResponding(url: string, signal?: AbortSignal): Promise<void> {
  const deadlineMs = performance.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (performance.now() > deadlineMs) {
      throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
