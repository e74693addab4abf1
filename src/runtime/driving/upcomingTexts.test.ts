import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { getUpcomingTexts } from './upcomingTexts';

it.each([
  {
    accidentKm: 14,
    expected: { title: 'Fixed checkpoint in 3.0 km', body: 'Speed limit 90 km/h' },
  },
  { accidentKm: 10.62, expected: { title: 'Accident in 600 m', body: 'Be ready to stop' } },
])('names the nearer item: $expected.title', async ({ accidentKm, expected }) => {
  const phone = await startTestRuntime({
    data: {
      checkpoints: [createCheckpoint({ km: 13.1 })],
      events: [createEvent({ startKm: accidentKm })],
    },
  });

  await phone.drive({ fromKm: 9.98, toKm: 10 });

  expect(getUpcomingTexts(phone.runtime.store)).toEqual(expected);
});

it('has no texts when nothing is ahead', async () => {
  const phone = await startTestRuntime();

  await phone.drive({ fromKm: 9.98, toKm: 10 });

  expect(getUpcomingTexts(phone.runtime.store)).toBeNull();
});
