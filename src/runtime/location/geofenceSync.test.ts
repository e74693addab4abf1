import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import type { Permissions } from '../../shared/services';

const PERMISSION_LOST = { title: 'No alerts: location is not allowed', channel: 'notice' };

describe.each<Partial<Permissions>>([
  { location: 'denied' },
  { location: 'approximate' },
  { backgroundLocation: 'denied' },
])('a permission that becomes %j while the app is closed', permissions => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startTestRuntime();
    await phone.setForeground(false);
    phone.fakes.permissions.setPermissions(permissions);
  });

  it("is announced by the phone's periodic check", async () => {
    await phone.fakes.geofences.runPermissionCheck();

    expect(phone.fakes.notifications.getVisible()).toMatchObject([PERMISSION_LOST]);
  });

  it('is still announced after the system has launched the process', async () => {
    phone.fakes.appState.setLaunchedBySystem();
    await phone.restart();

    await phone.fakes.geofences.runPermissionCheck();

    expect(phone.fakes.notifications.getVisible()).toMatchObject([PERMISSION_LOST]);
  });

  it('is not announced after the driver has opened the app', async () => {
    await phone.setForeground(true);

    await phone.fakes.geofences.runPermissionCheck();

    expect(phone.fakes.notifications.getVisible()).toEqual([]);
  });
});
