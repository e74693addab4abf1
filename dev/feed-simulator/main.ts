import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '../../src/shared/constants/units';
import { loadEnvironment } from '../server/environment';
import { waitUntilResponding } from '../server/network';
import { startControlServer } from './controlServer';
import { createFeedSimulator } from './createFeedSimulator';

const PUBLISH_INTERVAL_MS = 30 * SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Outlasts a restart of the server, such as uvicorn's reload after an edit. */
async function retryUntilSuccess(publish: () => Promise<void>): Promise<void> {
  for (;;) {
    try {
      return await publish();
    } catch (error) {
      console.error(`Cannot publish; retrying in ${RETRY_DELAY_MS} ms. ${String(error)}`);
      await sleep(RETRY_DELAY_MS);
    }
  }
}

async function main(): Promise<void> {
  const env = loadEnvironment();
  const serverUrl = `http://127.0.0.1:${env.SERVER_PORT}`;
  const simulator = createFeedSimulator(serverUrl, env.DEV_OPERATOR_TOKEN, {
    // Simulated prices are recent, so they would replace the imported prices of a real road.
    hasFuelPrices: !env.ROAD_FILE,
    hasAutomaticEvents: env.DEMO_EVENTS !== 'false',
  });

  async function publishAll(): Promise<void> {
    await retryUntilSuccess(simulator.publishTraffic);
    await retryUntilSuccess(simulator.publishFrames);
  }

  await waitUntilResponding(`${serverUrl}/health`);
  console.log('Publishing demo traffic and camera frames.');
  await retryUntilSuccess(simulator.publishHistory);
  await publishAll();
  startControlServer(simulator, Number(env.FEED_SIMULATOR_PORT));

  for (;;) {
    await sleep(PUBLISH_INTERVAL_MS);
    await publishAll();
  }
}

void main();
