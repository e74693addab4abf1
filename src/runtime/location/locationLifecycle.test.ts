import { DENIED_PERMISSIONS } from '../../../dev/fakes/location';
import {
  ACTIVE,
  getLocationActivity,
  type LocationActivity,
  STOPPED,
  WATCH_ONLY,
} from '../../../dev/testing/locationActivity';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhoneOptions } from '../../../dev/testing/testPhone';

it.each<[string, TestPhoneOptions, LocationActivity, LocationActivity]>([
  ['every permission', {}, ACTIVE, ACTIVE],
  ['notifications denied', { permissions: { notifications: 'denied' } }, ACTIVE, ACTIVE],
  ['background alerts off', { settings: { backgroundAlerts: false } }, WATCH_ONLY, STOPPED],
  [
    'background location denied',
    { permissions: { backgroundLocation: 'denied' } },
    WATCH_ONLY,
    STOPPED,
  ],
  ['approximate location', { permissions: { location: 'approximate' } }, WATCH_ONLY, STOPPED],
  ['location denied', { permissions: { location: 'denied' } }, STOPPED, STOPPED],
])('runs what is allowed with %s', async (_name, options, inForeground, inBackground) => {
  const phone = await startTestRuntime(options);
  expect(getLocationActivity(phone)).toEqual(inForeground);

  await phone.setForeground(false);
  expect(getLocationActivity(phone)).toEqual(inBackground);
});

describe('the location watch', () => {
  it('starts when the permission is granted', async () => {
    const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });

    await phone.runAction(() => phone.runtime.permissions.requestPermission('location'));

    expect(getLocationActivity(phone)).toEqual(WATCH_ONLY);
  });

  it('is recreated on foregrounding, without leaving the road', async () => {
    const phone = await startTestRuntime();
    await phone.setForeground(false);
    await phone.drive({ fromKm: 10, toKm: 10.02 });
    const watchPosition = jest.spyOn(phone.fakes.location, 'watchPosition');

    await phone.setForeground(true);

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(phone.runtime.store.tracking.getState().position).not.toBeNull();
  });

  it('loses the position when it stops, so that no estimate alerts', async () => {
    const phone = await startTestRuntime({ settings: { backgroundAlerts: false } });
    await phone.drive({ fromKm: 10, toKm: 10.02 });

    await phone.setForeground(false);

    expect(phone.runtime.store.tracking.getState().signal).toBe('lost');
  });

  it('stops with the runtime', async () => {
    const phone = await startTestRuntime();

    await phone.runAction(phone.runtime.driving.stop);

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });
});
