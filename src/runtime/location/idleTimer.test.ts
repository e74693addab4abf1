import { ACTIVE, getLocationActivity, STOPPED } from '../../../dev/testing/locationActivity';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

async function startInBackground(): Promise<TestPhone> {
  const phone = await startTestRuntime({ settings: { automaticStart: false } });
  await phone.setForeground(false);
  return phone;
}

describe('the pause without automatic start', () => {
  it('begins after 60 min in the background and off the road', async () => {
    const phone = await startInBackground();

    await phone.advanceTime(60 * MINUTE_MS - SECOND_MS);
    expect(getLocationActivity(phone)).toEqual(ACTIVE);

    await phone.advanceTime(SECOND_MS);
    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('posts a notification', async () => {
    const phone = await startInBackground();

    await phone.advanceTime(60 * MINUTE_MS);

    expect(phone.fakes.notifications.getVisible()).toMatchObject([
      { channel: 'status', body: 'Checkpoint alerts paused. Tap to resume.' },
    ]);
  });

  it('counts from the time of leaving the road', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(59 * MINUTE_MS);
    await phone.drive({ fromKm: 10, toKm: 10.02 });
    await phone.advanceTime(2 * MINUTE_MS);
    await phone.leaveRoad();

    await phone.advanceTime(59 * MINUTE_MS);
    expect(getLocationActivity(phone)).toEqual(ACTIVE);

    await phone.advanceTime(MINUTE_MS);
    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('does not begin in the foreground', async () => {
    const phone = await startInBackground();
    await phone.setForeground(true);

    await phone.advanceTime(61 * MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('is not announced when background alerts are off', async () => {
    const phone = await startTestRuntime({ settings: { backgroundAlerts: false } });
    await phone.setForeground(false);

    await phone.advanceTime(61 * MINUTE_MS);

    expect(phone.fakes.notifications.history).toEqual([]);
  });

  it('ends on foregrounding', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(60 * MINUTE_MS);

    await phone.setForeground(true);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('removes its notification on foregrounding', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(60 * MINUTE_MS);

    await phone.setForeground(true);

    expect(phone.fakes.notifications.getVisible()).toEqual([]);
  });
});
