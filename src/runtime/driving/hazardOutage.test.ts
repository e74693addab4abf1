import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';

const NO_CONNECTION = 'No new hazard warnings: no connection';
const SOURCE_STOPPED = 'Hazard warnings may be missing';
const STOPPED_SOURCE_OPTIONS = { data: { staleSections: ['events'] } };

async function enterRoadInBackground(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await startTestRuntime(options);
  await phone.setForeground(false);
  await phone.drive({ fromKm: 0.9, toKm: 1 });
  return phone;
}

/** At 60 km/h, from km 1. */
function driveForMinutes(phone: TestPhone, minutes: number): Promise<void> {
  return phone.drive({ fromKm: 1, toKm: 1 + minutes, speedKmh: 60 });
}

function getVisibleTitles({ fakes }: TestPhone): string[] {
  return fakes.notifications.state.getState().map(notification => notification.title);
}

describe('the ongoing notification', () => {
  it('says that the phone is offline', async () => {
    const phone = await enterRoadInBackground();

    await phone.setOnline(false);
    await driveForMinutes(phone, 0.1);

    expect(phone.fakes.foregroundService.notification?.body).toBe(NO_CONNECTION);
  });

  it('says that a source has stopped', async () => {
    const phone = await enterRoadInBackground(STOPPED_SOURCE_OPTIONS);

    expect(phone.fakes.foregroundService.notification?.body).toBe(SOURCE_STOPPED);
  });
});

describe('the notice', () => {
  it.each([
    [1.9, []],
    [2.1, [NO_CONNECTION]],
  ])('after %d min offline is %j', async (minutes, expectedTitles) => {
    const phone = await enterRoadInBackground();

    await phone.setOnline(false);
    await driveForMinutes(phone, minutes);

    expect(getVisibleTitles(phone)).toEqual(expectedTitles);
  });

  it('appears when the server stops answering', async () => {
    const phone = await enterRoadInBackground();

    phone.server.setFault({ type: 'no_answer' });
    await driveForMinutes(phone, 6);

    expect(getVisibleTitles(phone)).toEqual([NO_CONNECTION]);
  });

  it.each([
    [true, [SOURCE_STOPPED]],
    [false, []],
  ])('of a stopped source with hazard alerts %p is %j', async (hazardAlerts, expectedTitles) => {
    const settings = { hazardAlerts };
    const phone = await enterRoadInBackground({ ...STOPPED_SOURCE_OPTIONS, settings });

    await driveForMinutes(phone, 2.1);

    expect(getVisibleTitles(phone)).toEqual(expectedTitles);
  });

  it('is removed when the connection returns', async () => {
    const phone = await enterRoadInBackground();
    await phone.setOnline(false);
    await driveForMinutes(phone, 2.1);

    await phone.setOnline(true);
    await phone.emitFix({ km: 3.12 });

    expect(getVisibleTitles(phone)).toEqual([]);
  });
});
