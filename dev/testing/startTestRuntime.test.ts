import { DAY_MS, MINUTE_MS } from '../../src/shared/constants/units';
import { startTestRuntime } from './startTestRuntime';

describe('startTestRuntime', () => {
  it('completes the request of each timer before the next timer fires', async () => {
    const phone = await startTestRuntime();

    await phone.advanceTime(3 * MINUTE_MS);

    const statuses = phone.server.getRequests('/events').map(request => request.status);
    expect(statuses).toEqual([200, 304, 304, 304]);
  });

  it('holds a timer in the background without the service, until the app is visible', async () => {
    const phone = await startTestRuntime({ settings: { backgroundAlerts: false } });
    const callback = jest.fn();
    setTimeout(callback, MINUTE_MS);

    await phone.setForeground(false);
    await phone.advanceTime(2 * MINUTE_MS);
    expect(callback).not.toHaveBeenCalled();

    await phone.setForeground(true);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('ends a drive exactly at the requested km', async () => {
    const phone = await startTestRuntime();

    await phone.drive({ fromKm: 10, toKm: 9.5 });

    const { position } = phone.runtime.store.tracking.getState();
    expect(position?.direction).toBe('E');
    expect(position?.km).toBeCloseTo(9.5, 3);
  });

  it('keeps the elapsed time across a restart', async () => {
    const phone = await startTestRuntime();
    await phone.advanceTime(MINUTE_MS);
    const stoppedAtMs = Date.now();

    await phone.restart({ afterMs: DAY_MS });

    expect(Date.now()).toBe(stoppedAtMs + DAY_MS);
  });

  it('keeps the storage across a restart', async () => {
    const phone = await startTestRuntime();
    const { deviceId } = phone.runtime.store;

    await phone.restart({ afterMs: DAY_MS });

    expect(phone.runtime.store.deviceId).toBe(deviceId);
  });
});
