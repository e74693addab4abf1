import { evaluateCheckpointSteps, TEST_CHECKPOINT } from '../../../dev/testing/checkpointScenario';
import { getIsoTime } from '../../../dev/testing/factories';
import { MINUTE_MS } from '../../shared/constants/units';
import type { AlertLogEntry } from './alertLog';

function createLog(ageMs: number): AlertLogEntry[] {
  return [{ checkpointId: TEST_CHECKPOINT.id, firedAt: getIsoTime(-ageMs), pass: null }];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { ageMs: 10 * MINUTE_MS - 1, expected: [] },
  { ageMs: 10 * MINUTE_MS, expected: ['checkpoint at 9.6'] },
  { ageMs: -60 * MINUTE_MS, expected: ['checkpoint at 9.6'] },
])('suppresses a repeat for 10 min: entry aged $ageMs ms', ({ ageMs, expected }) => {
  expect(evaluateCheckpointSteps([{ km: 9.6 }], { alertLog: createLog(ageMs) }).fired).toEqual(
    expected,
  );
});

it('suppresses the whole pass, even after its entry expires', () => {
  const steps = [{ km: 9.6 }, { km: 9.9, speedKmh: 120, timeMs: 2 * MINUTE_MS }];

  const outcome = evaluateCheckpointSteps(steps, { alertLog: createLog(9 * MINUTE_MS) });

  expect(outcome).toMatchObject({ fired: [], card: null });
});

it('suppresses a repeat after a restart twelve minutes into a queue', () => {
  const timeMs = 12 * MINUTE_MS;
  const { alertLog } = evaluateCheckpointSteps([{ km: 9.6 }, { km: 9.7, timeMs }]);

  expect(evaluateCheckpointSteps([{ km: 9.7, timeMs }], { alertLog }).fired).toEqual([]);
});

it('replaces expired entries with the new one', () => {
  const { alertLog } = evaluateCheckpointSteps([{ km: 9.6 }], {
    alertLog: createLog(11 * MINUTE_MS),
  });

  expect(alertLog).toMatchObject([{ checkpointId: TEST_CHECKPOINT.id, firedAt: getIsoTime(0) }]);
});
