import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { MockServer } from '../../../dev/mock-server/createMockServer';

const ACCIDENT = createEvent({ id: 'accident', startKm: 12 });
const CHECKPOINT = createCheckpoint({ km: 10.8 });

it.each([
  ['a new event', [], (server: MockServer) => server.publishEvent(ACCIDENT), ['hazard']],
  ['a cleared event', [ACCIDENT], (server: MockServer) => server.clearEvent(ACCIDENT.id), []],
  [
    'a checkpoint',
    [],
    (server: MockServer) => server.publishCheckpoint(CHECKPOINT),
    ['checkpoint'],
  ],
])('the push of %s outlasts a restart without a connection', async (_name, events, push, tones) => {
  const phone = await startTestRuntime({ data: { events } });
  await phone.drive({ fromKm: 8, toKm: 8.02 });
  await phone.runAction(() => push(phone.server));
  await phone.setOnline(false);

  await phone.restart();
  await phone.drive({ fromKm: 10.48, toKm: 10.5 });

  expect(getTones(phone)).toEqual(tones);
});
