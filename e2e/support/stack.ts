import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { startControlServer } from '../../dev/feed-simulator/controlServer';
import {
  createFeedSimulator,
  type FeedSimulator,
} from '../../dev/feed-simulator/createFeedSimulator';
import { type IsolatedServer, startIsolatedServer } from '../../dev/server/startIsolatedServer';
import { startPreview } from './preview';

export interface Stack {
  server: IsolatedServer;
  feedSimulator: FeedSimulator;
}

/** Runs the real server, on a free port, during `runTests`. */
export async function runWithStack(runTests: (stack: Stack) => Promise<void>): Promise<void> {
  const server = await startIsolatedServer();
  const feedSimulator = createFeedSimulator(server.baseUrl, server.env.DEV_OPERATOR_TOKEN);
  await runTests({ server, feedSimulator }).finally(server.stop);
}

/** Serves the preview of `stack`, and the feed simulator's controls for its panel, during `runTests`. */
export async function runWithPreview(
  { server, feedSimulator }: Stack,
  runTests: (previewUrl: string) => Promise<void>,
): Promise<void> {
  const controlServer = startControlServer(feedSimulator, 0);
  try {
    await once(controlServer, 'listening');
    const controlPort = (controlServer.address() as AddressInfo).port;
    const preview = await startPreview({ ...server.env, FEED_SIMULATOR_PORT: String(controlPort) });
    await runTests(preview.url).finally(preview.stop);
  } finally {
    controlServer.close();
  }
}
