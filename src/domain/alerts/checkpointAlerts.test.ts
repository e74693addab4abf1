import { createCheckpoint, getIsoTime } from '../../../dev/testing/factories';
import {
  createVehicleState,
  TEST_NETWORK,
  type VehicleOptions,
} from '../../../dev/testing/trackingFactories';
import type { Checkpoint } from '../../shared/api/types';
import { MINUTE_MS } from '../../shared/constants/units';
import type { AlertLogEntry } from './alertLog';
import {
  type CheckpointPass,
  evaluateCheckpoints,
  getVisibleCheckpointAlert,
} from './checkpointAlerts';
import { createCheckpointIndex } from './checkpointIndex';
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
function evaluateSteps(steps: VehicleOptions[], scenario: Scenario = {}): Outcome {
  const checkpoints = createCheckpointIndex(TEST_NETWORK, scenario.checkpoints ?? [CHECKPOINT]);
  const settings = {
    alertDistanceM: 500,
    mobileAlerts: true,
    hazardAlerts: true,
    ...scenario.settings,
  };
  const outcome: Outcome = { fired: [], overlay: null, alertLog: scenario.alertLog ?? [] };
  let passes: CheckpointPass[] = [];
  for (const step of steps) {
    const vehicle = createVehicleState(step);
    const nowMs = Date.now() + vehicle.timeMs;
    const result = evaluateCheckpoints(passes, {
      vehicle,
      checkpoints,
      settings,
      alertLog: outcome.alertLog,
      nowMs,
    });
    passes = result.passes;
    outcome.fired.push(...result.firedAlerts.map(({ type }) => `${type} at ${step.km}`));
    outcome.overlay = getVisibleCheckpointAlert(passes);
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

  it.each<[string, VehicleOptions]>([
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

  it('does not fire again after a short estimate ran past the checkpoint', () => {
    const { fired } = evaluateSteps([
      { km: 9.6, signal: 'estimated', furthestKm: 9.4 },
      { km: 10.2, signal: 'estimated', furthestKm: 9.4 },
      { km: 9.7, timeMs: 11 * MINUTE_MS },
    ]);

    expect(fired).toEqual(['checkpoint at 9.6']);
  });
});

describe('a long estimate', () => {
  const estimate = { signal: 'estimated', fixAgeMs: 60_000, furthestKm: 8 } as const;

  it('alerts again when it ran past the checkpoint and the next fix is before it', () => {
    const { fired } = evaluateSteps([
      { km: 9.6, ...estimate },
      { km: 10.2, ...estimate },
      { km: 9.8 },
    ]);

    expect(fired).toEqual(['checkpoint at 9.6', 'checkpoint at 9.8']);
  });

  it('alerts again in time when the next fix shows that it alerted far too early', () => {
    const { fired } = evaluateSteps([{ km: 9.6, ...estimate }, { km: 8.5 }, { km: 9.5 }]);

    expect(fired).toEqual(['checkpoint at 9.6', 'checkpoint at 9.5']);
  });

  it('alerts once when the next fix agrees with it', () => {
    const { fired } = evaluateSteps([{ km: 9.6, ...estimate }, { km: 9.55 }]);

    expect(fired).toEqual(['checkpoint at 9.6']);
  });

  it.each([
    { fixAgeMs: 10_000, expected: ['checkpoint at 9.9', 'overspeed at 9.9'] },
    { fixAgeMs: 10_001, expected: ['checkpoint at 9.9'] },
  ])('sounds no second tone: $fixAgeMs ms after the fix', ({ fixAgeMs, expected }) => {
    const { fired } = evaluateSteps([{ ...estimate, km: 9.9, speedKmh: 120, fixAgeMs }]);

    expect(fired).toEqual(expected);
  });
});

describe('checkpoints at one location', () => {
  it('give one alert, with the lower limit', () => {
    const mobile = createCheckpoint({ kind: 'mobile', km: 10.01, limitKmh: 60 });

    const { fired, overlay } = evaluateSteps(
      [
        { km: 9.5, speedKmh: 50 },
        { km: 9.52, speedKmh: 50 },
      ],
      {
        checkpoints: [CHECKPOINT, mobile],
      },
    );

    expect(fired).toEqual(['checkpoint at 9.52']);
    expect(overlay?.checkpoint).toEqual(mobile);
  });

  it('give the fixed one alone while the lower limit is not in force', () => {
    const activeFrom = getIsoTime(MINUTE_MS);
    const mobile = createCheckpoint({ id: 'mobile', kind: 'mobile', limitKmh: 60, activeFrom });

    const { overlay } = evaluateSteps([{ km: 9.6 }], { checkpoints: [CHECKPOINT, mobile] });

    expect(overlay?.checkpoint).toBe(CHECKPOINT);
  });

  it('give each tone once where two zones share a gantry, as the start of the second', () => {
    const checkpoints = [
      createCheckpoint({ id: 'end', kind: 'average_end', limitKmh: 90 }),
      createCheckpoint({ id: 'start', kind: 'average_start', limitKmh: 110 }),
    ];
    const steps = [9.6, 9.9].map(km => ({ km, speedKmh: 120 }));

    const { fired, overlay } = evaluateSteps(steps, { checkpoints });

    expect(fired).toEqual(['checkpoint at 9.6', 'overspeed at 9.9']);
    expect(overlay?.checkpoint).toMatchObject({ id: 'start', limitKmh: 90 });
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

  it('suppresses a repeat after a restart twelve minutes into a queue', () => {
    const timeMs = 12 * MINUTE_MS;
    const { alertLog } = evaluateSteps([{ km: 9.6 }, { km: 9.7, timeMs }]);

    expect(evaluateSteps([{ km: 9.7, timeMs }], { alertLog }).fired).toEqual([]);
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

  it('does not fire at a speed that the screen shows as the limit', () => {
    const { fired } = evaluateSteps([9.6, 9.9].map(km => ({ km, speedKmh: 90.4 })));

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
