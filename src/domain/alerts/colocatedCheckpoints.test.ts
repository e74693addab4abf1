import { evaluateCheckpointSteps, TEST_CHECKPOINT } from '../../../dev/testing/checkpointScenario';
import { createCheckpoint, getIsoTime } from '../../../dev/testing/factories';
import { MINUTE_MS } from '../../shared/constants/units';

describe('checkpoints at one location', () => {
  it('give one alert, with the lower limit', () => {
    const mobile = createCheckpoint({ kind: 'mobile', km: 10.01, limitKmh: 60 });

    const { fired, card } = evaluateCheckpointSteps(
      [9.5, 9.52].map(km => ({ km, speedKmh: 50 })),
      { checkpoints: [TEST_CHECKPOINT, mobile] },
    );

    expect(fired).toEqual(['checkpoint at 9.52']);
    expect(card?.checkpoint).toEqual(mobile);
  });

  it('give the fixed one alone while the lower limit is not in force', () => {
    const activeFrom = getIsoTime(MINUTE_MS);
    const mobile = createCheckpoint({ id: 'mobile', kind: 'mobile', limitKmh: 60, activeFrom });

    const { card } = evaluateCheckpointSteps([{ km: 9.6 }], {
      checkpoints: [TEST_CHECKPOINT, mobile],
    });

    expect(card?.checkpoint).toBe(TEST_CHECKPOINT);
  });

  it('give each tone once where two zones share a gantry, as the start of the second', () => {
    const checkpoints = [
      createCheckpoint({ id: 'end', kind: 'average_end', limitKmh: 90 }),
      createCheckpoint({ id: 'start', kind: 'average_start', limitKmh: 110 }),
    ];
    const steps = [9.6, 9.9].map(km => ({ km, speedKmh: 120 }));

    const { fired, card } = evaluateCheckpointSteps(steps, { checkpoints });

    expect(fired).toEqual(['checkpoint at 9.6', 'overspeed at 9.9']);
    expect(card?.checkpoint).toMatchObject({ id: 'start', limitKmh: 90 });
  });
});
