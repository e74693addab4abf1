import fc from 'fast-check';

import type { FixOptions } from '../../../dev/testing/factories';
import { createOnRoadTracker, trackFixes } from '../../../dev/testing/trackingFactories';
import type { Tracker } from './tracker';

function repeatFix(count: number, options: FixOptions): FixOptions[] {
  return Array.from({ length: count }, () => options);
}

function stopAt(offsetM: number, secondCount: number): Tracker {
  return trackFixes(repeatFix(secondCount, { offsetM, speedKmh: 0 }), createOnRoadTracker());
}

describe('a standstill', () => {
  it('on the carriageway is a queue, which stays on the road', () => {
    expect(stopAt(10, 1_800).trip).not.toBeNull();
  });

  it('beside the carriageway is parking, which leaves the road', () => {
    expect(stopAt(35, 60).trip).toBeNull();
  });

  it('leaves the road after an hour, even on the carriageway', () => {
    expect(stopAt(10, 3_600).trip).toBeNull();
  });

  it('returns to the road after four seconds of multipath', () => {
    const multipath = repeatFix(4, { offsetM: 110, speedKmh: 0 });

    const tracker = trackFixes([...multipath, ...repeatFix(5, { speedKmh: 0 })], stopAt(0, 60));

    expect(tracker.trip?.position.direction).toBe('W');
  });

  it('returns to the road after multipath on a receiver that reports no speed', () => {
    const fixes = [60, 110, 110, 110, 0, 0, 0, 0, 0, 0, 0].map(offsetM => ({
      offsetM,
      speedKmh: null,
    }));

    expect(trackFixes(fixes, stopAt(0, 60)).trip?.position.direction).toBe('W');
  });

  it('stays parked when multipath moves the fixes along the road', () => {
    const fixes = [10.11, 10.112, 10.114].map(km => ({ km, offsetM: 30, speedKmh: null }));

    expect(trackFixes(fixes, stopAt(35, 120)).trip).toBeNull();
  });

  it('keeps the direction when multipath moves the fixes backwards', () => {
    const fixes = [9.975, 9.95, 9.925].map(km => ({ km, speedKmh: null }));

    expect(trackFixes(fixes, stopAt(0, 120)).trip?.position.direction).toBe('W');
  });

  it('stays parked during a walk along the road', () => {
    const walk = Array.from({ length: 200 }, (_, index) => ({
      km: 10 + index / 1_000,
      offsetM: 22,
      speedKmh: 4,
    }));

    expect(trackFixes(walk, stopAt(35, 60)).trip).toBeNull();
  });

  it('ends when the car drives on', () => {
    const fixes = [10.02, 10.04].map(km => ({ km, offsetM: 20 }));

    expect(trackFixes(fixes, stopAt(35, 60)).trip).not.toBeNull();
  });
});

it('returns a crawling car to the road after four seconds of multipath', () => {
  const crawl = Array.from({ length: 120 }, (_, index) => ({
    km: 10 + index * 0.005,
    offsetM: index >= 100 && index < 104 ? 100 : 0,
    speedKmh: 18,
  }));

  expect(trackFixes(crawl, createOnRoadTracker()).trip?.position.direction).toBe('W');
});

it('keeps the direction through any jitter of up to 25 m in a queue', () => {
  const jitterArbitrary = fc.record({
    km: fc.integer({ min: -25, max: 25 }).map(alongM => 10 + alongM / 1_000),
    offsetM: fc.integer({ min: -25, max: 25 }),
    speedKmh: fc.constantFrom(0, null),
  });

  fc.assert(
    fc.property(fc.array(jitterArbitrary, { minLength: 60, maxLength: 60 }), fixes => {
      expect(trackFixes(fixes, createOnRoadTracker()).trip?.position.direction).toBe('W');
    }),
    { seed: 1, numRuns: 40, endOnFailure: true },
  );
});
