import { createCheckpoint, getIsoTime } from '../../../dev/testing/factories';
import { createProgress, type ProgressOptions } from '../../../dev/testing/trackingFactories';
import type { Checkpoint } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import type { AlertLogEntry } from './alertLog';
import {
  type CheckpointPass,
  createCheckpointIndex,
  evaluateCheckpoints,
  getVisibleCheckpointAlert,
} from './checkpointAlerts';
import type { AlertSettings, CheckpointAlert } from './types';

interface Scenario {
  checkpoints?: Checkpoint[];
  settings?: Partial<AlertSettings>;
  alertLog?: AlertLogEntry[];
}

interface Outcome {
  /** Each fired alert as "type at km". */
  fired: string[];
  overlay: CheckpointAlert | null;
  alertLog: AlertLogEntry[];
}

const CHECKPOINT = createCheckpoint({ km: 10, limitKmh: 90 });

/** A step's `timeMs` is relative to now. */
function evaluateSteps(steps: ProgressOptions[], scenario: Scenario = {}): Outcome {
  const checkpoints = createCheckpointIndex(scenario.checkpoints ?? [CHECKPOINT]);
  const settings = {
    alertDistanceM: 500,
    mobileAlerts: true,
    hazardAlerts: true,
    ...scenario.settings,
  };
  const outcome: Outcome = { fired: [], overlay: null, alertLog: scenario.alertLog ?? [] };
  let passes: CheckpointPass[] = [];
  for (const step of steps) {
    const progress = createProgress(step);
    const nowMs = Date.now() + progress.timeMs;
    const result = evaluateCheckpoints(passes, {
      progress,
      checkpoints,
      settings,
      alertLog: outcome.alertLog,
      nowMs,
    });
    passes = result.passes;
    outcome.fired.push(...result.firedAlerts.map(({ type }) => `${type} at ${step.km}`));
    outcome.overlay = getVisibleCheckpointAlert(passes, progress);
    outcome.alertLog = result.alertLog;
  }
  return outcome;
}

function createLog(ageMs: number): AlertLogEntry[] {
  return [{ checkpointId: CHECKPOINT.id, firedAt: getIsoTime(-ageMs) }];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the approach alert', () => {
  it('fires once, at the alert distance', () => {
    const { fired } = evaluateSteps([{ km: 9.499 }, { km: 9.5 }, { km: 9.6 }]);

    expect(fired).toEqual(['checkpoint at 9.5']);
  });

  it('follows the alert distance setting', () => {
    const { fired } = evaluateSteps([{ km: 9.19 }, { km: 9.21 }], {
      settings: { alertDistanceM: 800 },
    });

    expect(fired).toEqual(['checkpoint at 9.21']);
  });

  it('fires in the direction of decreasing km', () => {
    const checkpoints = [createCheckpoint({ direction: 'E', km: 10 })];

    const { fired } = evaluateSteps([{ direction: 'E', km: 10.4 }], { checkpoints });

    expect(fired).toEqual(['checkpoint at 10.4']);
  });

  it.each<[string, ProgressOptions]>([
    ['in the opposite direction', { direction: 'E', km: 10.4 }],
    ['behind the driver', { km: 10.01 }],
    ['that jitter puts ahead again', { km: 9.995, furthestKm: 10.005 }],
    ['once the estimate has expired', { km: 9.6, signal: 'lost' }],
  ])('does not fire for a checkpoint %s', (_name, step) => {
    expect(evaluateSteps([step]).fired).toEqual([]);
  });

  it('fires once during twelve minutes in a queue', () => {
    const { fired } = evaluateSteps([
      { km: 9.51 },
      { km: 9.49 },
      { km: 9.6, timeMs: 12 * MINUTE_MS },
    ]);

    expect(fired).toEqual(['checkpoint at 9.51']);
  });

  it('does not fire again after an estimate ran past the checkpoint', () => {
    const { fired } = evaluateSteps([
      { km: 9.6, signal: 'estimated', furthestKm: 9.4 },
      { km: 10.2, signal: 'estimated', furthestKm: 9.4 },
      { km: 9.7, timeMs: 11 * MINUTE_MS },
    ]);

    expect(fired).toEqual(['checkpoint at 9.6']);
  });
});

describe('the alert log', () => {
  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expected: [] },
    { ageMs: 10 * MINUTE_MS, expected: ['checkpoint at 9.6'] },
    { ageMs: -60 * MINUTE_MS, expected: ['checkpoint at 9.6'] },
  ])('suppresses a repeat for 10 min: entry aged $ageMs ms', ({ ageMs, expected }) => {
    expect(evaluateSteps([{ km: 9.6 }], { alertLog: createLog(ageMs) }).fired).toEqual(expected);
  });

  it('suppresses the whole pass, even after its entry expires', () => {
    const steps = [{ km: 9.6 }, { km: 9.9, speedKmh: 120, timeMs: 2 * MINUTE_MS }];

    const outcome = evaluateSteps(steps, { alertLog: createLog(9 * MINUTE_MS) });

    expect(outcome).toMatchObject({ fired: [], overlay: null });
  });

  it('replaces expired entries with the new one', () => {
    const { alertLog } = evaluateSteps([{ km: 9.6 }], { alertLog: createLog(11 * MINUTE_MS) });

    expect(alertLog).toEqual(createLog(0));
  });
});

describe('a mobile checkpoint', () => {
  it.each([
    { fromMinutes: -5, toMinutes: 5, expected: 1 },
    { fromMinutes: 1, toMinutes: 5, expected: 0 },
    { fromMinutes: -5, toMinutes: -1, expected: 0 },
  ])(
    'alerts only inside its window: $fromMinutes to $toMinutes min',
    ({ fromMinutes, toMinutes, expected }) => {
      const activeFrom = getIsoTime(fromMinutes * MINUTE_MS);
      const activeTo = getIsoTime(toMinutes * MINUTE_MS);
      const checkpoints = [createCheckpoint({ kind: 'mobile', activeFrom, activeTo })];

      expect(evaluateSteps([{ km: 9.6 }], { checkpoints }).fired).toHaveLength(expected);
    },
  );

  it('is the only kind that mobileAlerts turns off', () => {
    const checkpoints = [createCheckpoint({ kind: 'mobile', km: 9.9 }), CHECKPOINT];

    const { alertLog } = evaluateSteps([{ km: 9.6 }], {
      checkpoints,
      settings: { mobileAlerts: false },
    });

    expect(alertLog.map(entry => entry.checkpointId)).toEqual([CHECKPOINT.id]);
  });
});

describe('the second tone', () => {
  it('fires once, within 150 m, above the limit', () => {
    const { fired } = evaluateSteps([9.6, 9.849, 9.851, 9.9].map(km => ({ km, speedKmh: 91 })));

    expect(fired).toEqual(['checkpoint at 9.6', 'overspeed at 9.851']);
  });

  it('does not fire at the limit', () => {
    const { fired } = evaluateSteps([9.6, 9.9].map(km => ({ km, speedKmh: 90 })));

    expect(fired).toEqual(['checkpoint at 9.6']);
  });

  it('fires when the driver speeds up inside 150 m', () => {
    const { fired } = evaluateSteps([{ km: 9.86 }, { km: 9.95, speedKmh: 95 }]);

    expect(fired).toEqual(['checkpoint at 9.86', 'overspeed at 9.95']);
  });

  it('does not fire once an estimate is beyond the checkpoint', () => {
    const { fired } = evaluateSteps([
      { km: 9.6 },
      { km: 10.1, speedKmh: 95, signal: 'estimated', furthestKm: 9.6 },
    ]);

    expect(fired).toEqual(['checkpoint at 9.6']);
  });
});

describe('the overlay', () => {
  it('counts down', () => {
    const { overlay } = evaluateSteps([{ km: 9.5 }, { km: 9.75 }]);

    expect(overlay).toEqual({ checkpoint: CHECKPOINT, distanceM: 250, initialDistanceM: 500 });
  });

  it('clears after the pass', () => {
    expect(evaluateSteps([{ km: 9.5 }, { km: 10.001 }]).overlay).toBeNull();
  });

  it('shows the nearer of two checkpoints that have both alerted', () => {
    const checkpoints = [createCheckpoint({ km: 10.2 }), CHECKPOINT];

    const { fired, overlay } = evaluateSteps([{ km: 9.51 }, { km: 9.71 }], { checkpoints });

    expect(fired).toEqual(['checkpoint at 9.51', 'checkpoint at 9.71']);
    expect(overlay?.checkpoint).toBe(CHECKPOINT);
  });

  it('hides when a fix shows that the estimate ran far ahead', () => {
    const { overlay } = evaluateSteps([
      { km: 9.5, signal: 'estimated', furthestKm: 9 },
      { km: 9.39 },
    ]);

    expect(overlay).toBeNull();
  });
});
