import type { FixOptions } from '../../../dev/testing/factories';
import { getKmEachSecond } from '../../../dev/testing/simulatedDrive';
import { createOnRoadTracker, trackFixes } from '../../../dev/testing/trackingFactories';
import { HOUR_MS, MINUTE_MS } from '../../shared/constants/units';
import { INITIAL_TRACKER, resetTracker, type Tracker } from './tracker';

function createCrawl(fromKm: number, toKm: number, offsetM = 0, speedKmh = 8): FixOptions[] {
  return getKmEachSecond(fromKm, toKm, speedKmh).map(km => ({ km, offsetM, speedKmh }));
}

/** A tracker at km 10, whose next fix comes `gapMs` later. */
function loseSignal(gapMs: number): Tracker {
  const tracker = createOnRoadTracker();
  const lastReceivedAtMs = tracker.history.lastReceivedAtMs + gapMs;
  return { ...tracker, history: { ...tracker.history, lastReceivedAtMs } };
}

function standForOverAnHour(): Tracker {
  const fixes = Array.from({ length: 3_700 }, () => ({ speedKmh: 0 }));
  return trackFixes(fixes, createOnRoadTracker());
}

describe('a crawl along the carriageway', () => {
  it('resumes after a 15 min gap', () => {
    const { trip } = trackFixes(createCrawl(11, 11.4), loseSignal(15 * MINUTE_MS));

    expect(trip?.position.direction).toBe('W');
  });

  it("resumes after an hour's standstill", () => {
    expect(trackFixes(createCrawl(10, 10.11), standForOverAnHour()).trip).not.toBeNull();
  });

  it('resumes after multipath at driving speed', () => {
    const multipath = [10.02, 10.04, 10.06].map(km => ({ km, offsetM: 100 }));

    const { trip } = trackFixes(
      [...multipath, ...createCrawl(10.07, 10.25)],
      createOnRoadTracker(),
    );

    expect(trip).not.toBeNull();
  });

  // At 8 km/h, the average position is about 50 m behind the car.
  it.each([
    { toKm: 10.14, expected: undefined },
    { toKm: 10.16, expected: 'W' },
  ])('resumes after a pause once its average has moved 100 m: km $toKm', ({ toKm, expected }) => {
    const { trip } = trackFixes(createCrawl(10, toKm), resetTracker(createOnRoadTracker()));

    expect(trip?.position.direction).toBe(expected);
  });

  it('is no first entry', () => {
    expect(trackFixes(createCrawl(10, 10.5), INITIAL_TRACKER).trip).toBeNull();
  });

  it('does not resume against the last direction', () => {
    expect(trackFixes(createCrawl(11, 10.5), loseSignal(15 * MINUTE_MS)).trip).toBeNull();
  });

  it('does not resume against the last direction, despite multipath along the road', () => {
    const multipath = [10.85, 10.9, 10.93, 10.93, 10.93].map(km => ({ km, speedKmh: 0 }));

    const { trip } = trackFixes(
      [...createCrawl(11, 10.8), ...multipath],
      loseSignal(15 * MINUTE_MS),
    );

    expect(trip).toBeNull();
  });

  it('does not resume six hours after the last fix on the road', () => {
    expect(trackFixes(createCrawl(11, 11.5), loseSignal(6 * HOUR_MS)).trip).toBeNull();
  });

  it('does not resume for a car that has driven away from the road', () => {
    const exit = [100, 140, 180, 220, 180, 140, 100, 60].map(offsetM => ({ offsetM }));

    const { trip } = trackFixes([...exit, ...createCrawl(10, 10.5, 10)], createOnRoadTracker());

    expect(trip).toBeNull();
  });
});

it('does not resume for a crawl 20 m beside the carriageway', () => {
  expect(trackFixes(createCrawl(11, 11.5, 20), loseSignal(15 * MINUTE_MS)).trip).toBeNull();
});
