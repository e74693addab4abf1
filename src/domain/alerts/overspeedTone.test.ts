import { evaluateCheckpointSteps } from '../../../dev/testing/checkpointScenario';

it('fires once, within 150 m, above the limit', () => {
  const { fired } = evaluateCheckpointSteps(
    [9.6, 9.849, 9.851, 9.9].map(km => ({ km, speedKmh: 91 })),
  );

  expect(fired).toEqual(['checkpoint at 9.6', 'overspeed at 9.851']);
});

it('does not fire at a speed that the screen shows as the limit', () => {
  const { fired } = evaluateCheckpointSteps([9.6, 9.9].map(km => ({ km, speedKmh: 90.4 })));

  expect(fired).toEqual(['checkpoint at 9.6']);
});

it('fires when the driver speeds up inside 150 m', () => {
  const { fired } = evaluateCheckpointSteps([{ km: 9.86 }, { km: 9.95, speedKmh: 95 }]);

  expect(fired).toEqual(['checkpoint at 9.86', 'overspeed at 9.95']);
});

it('does not fire once an estimate is beyond the checkpoint', () => {
  const { fired } = evaluateCheckpointSteps([
    { km: 9.6 },
    { km: 10.1, speedKmh: 95, signal: 'estimated', furthestKm: 9.6 },
  ]);

  expect(fired).toEqual(['checkpoint at 9.6']);
});

it.each([
  { fixAgeMs: 10_000, expected: ['checkpoint at 9.9', 'overspeed at 9.9'] },
  { fixAgeMs: 10_001, expected: ['checkpoint at 9.9'] },
])('needs a fix from the last 10 s: $fixAgeMs ms', ({ fixAgeMs, expected }) => {
  const { fired } = evaluateCheckpointSteps([
    { km: 9.9, signal: 'estimated', furthestKm: 8, speedKmh: 120, fixAgeMs },
  ]);

  expect(fired).toEqual(expected);
});
