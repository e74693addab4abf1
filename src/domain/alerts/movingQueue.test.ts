import { createEvent } from '../../../dev/testing/factories';
import { evaluateHazardSteps } from '../../../dev/testing/hazardScenario';

function createQueue(startKm: number) {
  return [createEvent({ id: 'queue', type: 'queue', startKm, endKm: 19 })];
}

describe('a queue that was announced at km 12', () => {
  it.each([
    ['moves 400 m towards the driver', 11.6, [10]],
    ['moves 1.4 km towards the driver', 10.6, [10, 10.2]],
    ['moves past the driver', 9.5, [10, 10.2]],
    ['recedes by 200 m', 12.2, [10]],
  ])('when its tail %s, to km %d, warns at km %j', (_name, startKm, expected) => {
    const steps = [{ km: 10 }, { km: 10.2, events: createQueue(startKm) }, { km: 10.3 }];

    expect(evaluateHazardSteps(createQueue(12), steps).firedAtKms).toEqual(expected);
  });

  it('warns again before a tail that has receded by 4 km', () => {
    const steps = [{ km: 10 }, { km: 10.2, events: createQueue(16) }, { km: 13.8 }, { km: 14 }];

    expect(evaluateHazardSteps(createQueue(12), steps).firedAtKms).toEqual([10, 14]);
  });

  it.each([
    ['grows', 9],
    ['clears', 14.5],
  ])('does not warn again when it %s behind a driver who is inside it', (_name, startKm) => {
    const steps = [{ km: 10 }, { km: 15, events: createQueue(startKm) }];

    expect(evaluateHazardSteps(createQueue(12), steps).firedAtKms).toEqual([10]);
  });
});
