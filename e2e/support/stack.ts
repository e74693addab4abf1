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
  previewUrl: string;
}

/** Runs the real server, the feed simulator and the preview, on free ports, during `runTests`. */
export async function runWithStack(runTests: (stack: Stack) => Promise<void>): Promise<void> {
  const server = await startIsolatedServer();
  const feedSimulator = createFeedSimulator(server.baseUrl, server.env.DEV_OPERATOR_TOKEN);
  const controlServer = startControlServer(feedSimulator, 0);
  try {
    await once(controlServer, 'listening');
    await feedSimulator.publishTraffic();

    const controlPort = (controlServer.address() as AddressInfo).port;
    const preview = await startPreview({ ...server.env, FEED_SIMULATOR_PORT: String(controlPort) });
    await runTests({ server, feedSimulator, previewUrl: preview.url }).finally(preview.stop);
  } finally {
    controlServer.close();
    await server.stop();
  }
}
