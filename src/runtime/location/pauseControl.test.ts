import { createCheckpoint } from '../../../dev/testing/factories';
import { ACTIVE, getLocationActivity, STOPPED } from '../../../dev/testing/locationActivity';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import { createStoredRescue } from '../../../dev/testing/submissionFactories';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

const NEAR_HOME = { km: 10, offsetM: 2_000, speedKmh: 0 };
const NEAR_STREET = { km: 10, offsetM: 1_700, speedKmh: 0 };
const FAR_HOME = { km: 10, offsetM: 15_000, speedKmh: 0 };

async function startInBackground(home = NEAR_HOME, options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await startTestRuntime(options);
  await phone.emitFix(home);
  await phone.setForeground(false);
  return phone;
}

async function startPaused(home = NEAR_HOME, options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await startInBackground(home, options);
  await phone.advanceTime(HOUR_MS);
  return phone;
}

describe('the pause', () => {
  it('begins 10 min after the car is parked', async () => {
    const phone = await startInBackground();

    await phone.advanceTime(10 * MINUTE_MS - SECOND_MS);
    expect(getLocationActivity(phone)).toEqual(ACTIVE);

    await phone.advanceTime(SECOND_MS);
    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('posts no notification', async () => {
    const phone = await startPaused();

    expect(phone.fakes.notifications.history).toEqual([]);
  });

  it.each([
    ['near', NEAR_HOME, ACTIVE],
    ['far from', FAR_HOME, STOPPED],
  ])('is postponed only by driving near the road: %s it', async (_name, position, expected) => {
    const phone = await startInBackground(position);
    await phone.advanceTime(9 * MINUTE_MS);
    await phone.emitFix({ ...position, speedKmh: 50 });

    await phone.advanceTime(9 * MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(expected);
  });

  it('is postponed by driving near the road on a receiver that reports no speed', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(9 * MINUTE_MS);
    for (let second = 0; second < 20; second += 1) {
      await phone.emitFix({ ...NEAR_HOME, offsetM: 2_000 - 14 * second, speedKmh: null });
    }

    await phone.advanceTime(9 * MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('is not postponed by the speed of an inaccurate fix', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(9 * MINUTE_MS);
    await phone.emitFix({ ...NEAR_HOME, speedKmh: 50, accuracyM: 120 });

    await phone.advanceTime(MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('does not begin while a rescue request is open', async () => {
    const phone = await startInBackground();
    await phone.runAction(() =>
      phone.runtime.store.rescue.setState({ request: createStoredRescue() }),
    );

    await phone.advanceTime(20 * MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('does not begin in a queue on the road', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(MINUTE_MS);
    await phone.drive({ fromKm: 10, toKm: 10.1 });

    for (let minute = 0; minute < 20; minute += 1) {
      await phone.emitFix({ km: 10.1, speedKmh: 0 });
      await phone.advanceTime(MINUTE_MS);
    }

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });
});

describe('a wake-up', () => {
  it.each([
    ['leaves a home near the road', NEAR_HOME],
    ['comes near the road', FAR_HOME],
  ])('starts alerts when the phone %s', async (_name, home) => {
    const phone = await startPaused(home);

    await phone.emitFix(NEAR_STREET);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('does not follow a movement far from the road', async () => {
    const phone = await startPaused(FAR_HOME);

    await phone.emitFix({ ...FAR_HOME, offsetM: 12_000 });

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('leads to an alert in a process that it has launched', async () => {
    const data = { checkpoints: [createCheckpoint({ km: 12 })] };
    const phone = await startPaused(NEAR_HOME, { data });
    phone.fakes.appState.setLaunchedBySystem();
    await phone.restart();

    await phone.drive({ fromKm: 11.3, toKm: 11.6 });

    expect(phone.fakes.sound.playedTones).toMatchObject([{ tone: 'checkpoint' }]);
  });

  it('ends after 5 min without driving', async () => {
    const phone = await startPaused();
    await phone.emitFix(NEAR_STREET);

    await phone.advanceTime(5 * MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('follows again after a queue on the way to the road has ended one', async () => {
    const phone = await startPaused(FAR_HOME);
    await phone.emitFix(NEAR_HOME);
    await phone.advanceTime(20 * MINUTE_MS);

    await phone.emitFix(NEAR_STREET);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('is finished only by a fix that outlives the 30 s that iOS always grants', async () => {
    const phone = await startPaused();
    const finishWakeUp = jest.spyOn(phone.fakes.geofences, 'finishWakeUp');
    await phone.emitFix(NEAR_STREET);

    await phone.advanceTime(29 * SECOND_MS);
    await phone.emitFix(NEAR_STREET);
    expect(finishWakeUp).not.toHaveBeenCalled();

    await phone.advanceTime(10 * SECOND_MS);
    await phone.emitFix(NEAR_STREET);
    expect(finishWakeUp).toHaveBeenCalledTimes(1);
  });

  it('leaves a notification that starts alerts when the phone refuses', async () => {
    const phone = await startPaused();
    phone.fakes.foregroundService.shouldFail = true;

    await phone.emitFix(NEAR_STREET);

    expect(phone.fakes.notifications.getVisible()).toMatchObject([
      { title: 'Tap to start alerts', channel: 'notice' },
    ]);
  });
});

describe('the Stop action', () => {
  async function stopDuringTrip(): Promise<TestPhone> {
    const phone = await startTestRuntime();
    await phone.setForeground(false);
    await phone.drive({ fromKm: 10, toKm: 10.1 });
    await phone.runAction(phone.fakes.foregroundService.pressStop);
    return phone;
  }

  it('says until when alerts are off', async () => {
    const phone = await stopDuringTrip();

    expect(phone.fakes.notifications.getVisible()).toMatchObject([
      { title: 'Alerts are off until 09:00' },
    ]);
  });

  it('is not undone by the next geofence, even in a new process', async () => {
    const phone = await stopDuringTrip();
    phone.fakes.appState.setLaunchedBySystem();
    await phone.restart();

    await phone.emitFix({ km: 16 });

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('does not affect a trip an hour later', async () => {
    const phone = await stopDuringTrip();
    await phone.emitFix(NEAR_HOME);
    await phone.advanceTime(HOUR_MS);

    await phone.emitFix(NEAR_STREET);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('does not affect the next trip when it is pressed after parking', async () => {
    const phone = await startInBackground();
    await phone.runAction(phone.fakes.foregroundService.pressStop);
    expect(getLocationActivity(phone)).toEqual(STOPPED);

    await phone.emitFix(NEAR_STREET);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('is undone by opening the app', async () => {
    const phone = await stopDuringTrip();

    await phone.setForeground(true);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });
});
