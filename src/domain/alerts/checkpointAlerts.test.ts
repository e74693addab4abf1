import { evaluateCheckpointSteps, TEST_CHECKPOINT } from '../../../dev/testing/checkpointScenario';
import { createCheckpoint, getIsoTime } from '../../../dev/testing/factories';
import type { VehicleOptions } from '../../../dev/testing/trackingFactories';
import { MINUTE_MS } from '../../shared/constants/units';

describe('the approach alert', () => {
  it('fires once, at the alert distance', () => {
    const { fired } = evaluateCheckpointSteps([{ km: 9.499 }, { km: 9.5 }, { km: 9.6 }]);

    expect(fired).toEqual(['checkpoint at 9.5']);
  });

  it('follows the alert distance setting', () => {
    const { fired } = evaluateCheckpointSteps([{ km: 9.19 }, { km: 9.21 }], {
      settings: { alertDistanceM: 800 },
    });

    expect(fired).toEqual(['checkpoint at 9.21']);
  });

  it('fires in the direction of decreasing km', () => {
    const checkpoints = [createCheckpoint({ direction: 'E', km: 10 })];

    const { fired } = evaluateCheckpointSteps([{ direction: 'E', km: 10.4 }], { checkpoints });

    expect(fired).toEqual(['checkpoint at 10.4']);
  });

  it.each<[string, VehicleOptions]>([
    ['in the opposite direction', { direction: 'E', km: 10.4 }],
    ['behind the driver', { km: 10.01 }],
    ['that jitter puts ahead again', { km: 9.995, furthestKm: 10.005 }],
    ['once the estimate has expired', { km: 9.6, signal: 'lost' }],
  ])('does not fire for a checkpoint %s', (_name, step) => {
    expect(evaluateCheckpointSteps([step]).fired).toEqual([]);
  });

  it('fires once during twelve minutes in a queue', () => {
    const { fired } = evaluateCheckpointSteps([
      { km: 9.51 },
      { km: 9.49 },
      { km: 9.6, timeMs: 12 * MINUTE_MS },
    ]);

    expect(fired).toEqual(['checkpoint at 9.51']);
  });

  it('does not fire again after a short estimate ran past the checkpoint', () => {
    const { fired } = evaluateCheckpointSteps([
      { km: 9.6, signal: 'estimated', furthestKm: 9.4 },
      { km: 10.2, signal: 'estimated', furthestKm: 9.4 },
      { km: 9.7, timeMs: 11 * MINUTE_MS },
    ]);

    expect(fired).toEqual(['checkpoint at 9.6']);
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

      expect(evaluateCheckpointSteps([{ km: 9.6 }], { checkpoints }).fired).toHaveLength(expected);
    },
  );

  it('is the only kind that mobileAlerts turns off', () => {
    const checkpoints = [createCheckpoint({ kind: 'mobile', km: 9.9 }), TEST_CHECKPOINT];

    const { alertLog } = evaluateCheckpointSteps([{ km: 9.6 }], {
      checkpoints,
      settings: { mobileAlerts: false },
    });

    expect(alertLog.map(entry => entry.checkpointId)).toEqual([TEST_CHECKPOINT.id]);
  });
});

describe('the card', () => {
  it('counts down', () => {
    const { card } = evaluateCheckpointSteps([{ km: 9.5 }, { km: 9.75 }]);

    expect(card).toEqual({
      checkpoint: TEST_CHECKPOINT,
      distanceM: 250,
      initialDistanceM: 500,
      isDismissed: false,
    });
  });

  it('clears after the pass', () => {
    expect(evaluateCheckpointSteps([{ km: 9.5 }, { km: 10.001 }]).card).toBeNull();
  });

  it('shows the nearer of two checkpoints that have both alerted', () => {
    const checkpoints = [createCheckpoint({ km: 10.2 }), TEST_CHECKPOINT];

    const { fired, card } = evaluateCheckpointSteps([{ km: 9.51 }, { km: 9.71 }], { checkpoints });

    expect(fired).toEqual(['checkpoint at 9.51', 'checkpoint at 9.71']);
    expect(card?.checkpoint).toBe(TEST_CHECKPOINT);
  });

  it('hides when a fix shows that the estimate ran far ahead', () => {
    const { card } = evaluateCheckpointSteps([
      { km: 9.5, signal: 'estimated', furthestKm: 9 },
      { km: 9.39 },
    ]);

    expect(card).toBeNull();
  });
});
