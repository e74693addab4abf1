import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

function isReportedOff(phone: TestPhone): boolean {
  return phone.runtime.store.permissions.getState().isLocationSwitchedOff;
}

describe('the location switch', () => {
  function startSwitchedOff(options?: TestPhoneOptions): Promise<TestPhone> {
    return startTestRuntime({
      ...options,
      beforeLaunch: ({ fakes }) => fakes.location.setSwitchedOn(false),
    });
  }

  it('is reported as off for as long as it is', async () => {
    const phone = await startSwitchedOff();
    const reportedStates = new Set<boolean>();
    phone.runtime.store.permissions.subscribe(state =>
      reportedStates.add(state.isLocationSwitchedOff),
    );

    await phone.advanceTime(MINUTE_MS);

    expect(isReportedOff(phone)).toBe(true);
    expect(reportedStates).not.toContain(false);
  });

  it('is reported as on at the first fix', async () => {
    const phone = await startSwitchedOff();
    phone.fakes.location.setSwitchedOn(true);

    await phone.emitFix({});

    expect(isReportedOff(phone)).toBe(false);
  });

  it('is reported as on after a retry, even without a fix', async () => {
    const phone = await startSwitchedOff();
    phone.fakes.location.setSwitchedOn(true);

    await phone.advanceTime(12 * SECOND_MS);

    expect(isReportedOff(phone)).toBe(false);
  });

  it('is not reported as off while location is approximate', async () => {
    const phone = await startSwitchedOff({ permissions: { location: 'approximate' } });

    expect(isReportedOff(phone)).toBe(false);
  });
});
