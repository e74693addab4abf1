import { createCheckpoint, createEvent, createTravelTimes } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../dev/testing/testRoad';
import { SECOND_MS } from '../../shared/constants/units';
import type { Language } from '../../shared/types/language';

type RoadData = TestPhoneOptions['data'];

async function driveTo(km: number, data: RoadData, language: Language = 'en'): Promise<TestPhone> {
  const phone = await startTestRuntime({ data, settings: { spokenAlerts: true, language } });
  await phone.setForeground(false);
  await phone.drive({ fromKm: km - 0.02, toKm: km });
  return phone;
}

function getPhrases({ fakes }: TestPhone): string[] {
  return fakes.speech.utterances.map(({ text }) => text);
}

it.each([
  ['en', 10, 'Accident in 50 metres'],
  ['en', 990, 'Accident in 1 kilometre'],
  ['en', 1_980, 'Accident in 2 kilometres'],
  ['it', 1_100, 'Incidente tra un chilometro'],
  ['it', 1_400, 'Incidente tra 1,5 chilometri'],
] as const)('in %s speaks %d m as "%s"', async (language, distanceM, expected) => {
  const events = [createEvent({ startKm: 10 + distanceM / 1_000 })];

  expect(getPhrases(await driveTo(10, { events }, language))).toEqual([expected]);
});

it.each([
  ['en', 'Wrong-way driver in 12 kilometres. Keep right, slow down, do not overtake'],
  ['it', 'Veicolo contromano tra 12 chilometri. Tieni la destra, rallenta, non sorpassare'],
] as const)('in %s speaks the advice of a subtype', async (language, expected) => {
  const events = [createEvent({ type: 'other', subtype: 'wrong_way_driver', startKm: 22 })];

  expect(getPhrases(await driveTo(10, { events }, language))).toEqual([expected]);
});

it('names each distance before a closure', async () => {
  const events = [createEvent({ type: 'closure', startKm: 14, description: 'Bridge repairs' })];

  const phone = await driveTo(8.5, { events });

  expect(phone.fakes.notifications.getVisible()).toMatchObject([
    { title: 'Road closed in 5.5 km', body: 'Last exit: Charlie in 1.5 km. Bridge repairs' },
  ]);
});

it('speaks the minutes of a delay', async () => {
  const phone = await driveTo(8.5, {
    events: [createEvent({ type: 'queue', startKm: 11.5, endKm: 14 })],
    travelTimes: createTravelTimes({ 'w-charlie-delta': { minutes: 21 } }),
  });

  expect(getPhrases(phone)).toEqual([
    'Queue in 3 kilometres. 18 minutes of delay. Last exit: Charlie in 1.5 kilometres',
  ]);
});

it('names the queue before an accident', async () => {
  const events = [
    createEvent({ type: 'queue', startKm: 11.5, endKm: 14 }),
    createEvent({ startKm: 14 }),
  ];

  expect(getPhrases(await driveTo(10, { events }))).toEqual([
    'Accident in 4 kilometres. Queue in 1.5 kilometres',
  ]);
});

it('speaks an estimated distance as approximate', async () => {
  const phone = await driveTo(9.4, { checkpoints: [createCheckpoint({ km: 10 })] });

  await phone.advanceTime(6 * SECOND_MS);

  expect(getPhrases(phone)).toEqual(['Fixed checkpoint in about 500 metres, limit 90']);
});

it('tells a speeding driver to slow down', async () => {
  const phone = await driveTo(9.86, { checkpoints: [createCheckpoint({ km: 10, limitKmh: 70 })] });

  expect(phone.fakes.notifications.getVisible()).toMatchObject([
    { title: 'Slow down: limit 70 km/h', body: 'Fixed checkpoint in 140 m' },
  ]);
});

it.each<[RoadData, string]>([
  [
    { events: [createEvent({ branch: TEST_BRANCH, startKm: 0.8 })] },
    'Towards Harbour: Accident in 1 kilometre',
  ],
  [{ events: [createEvent({ startKm: 15.8 })] }, 'Towards Westport: Accident in 1 kilometre'],
  [{ events: [createEvent({ startKm: 14.9 })] }, 'Accident in 100 metres'],
  [
    { checkpoints: [createCheckpoint({ branch: TEST_BRANCH, km: 0.2 })] },
    'Towards Harbour: Fixed checkpoint in 400 metres, limit 90',
  ],
])('names the branch only beyond the fork: case %#', async (data, expected) => {
  const road = { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() };

  expect(getPhrases(await driveTo(14.8, { ...road, ...data }))).toEqual([expected]);
});

it('names the branch of an accident, but not of the queue before the fork', async () => {
  const road = { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() };
  const events = [
    createEvent({ type: 'queue', startKm: 14, endKm: 15 }),
    createEvent({ branch: TEST_BRANCH, startKm: 0 }),
  ];

  expect(getPhrases(await driveTo(13.1, { ...road, events }))).toEqual([
    'Queue in 900 metres',
    'Towards Harbour: Accident in 2 kilometres',
  ]);
});
