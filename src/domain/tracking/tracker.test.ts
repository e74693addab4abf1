import type { FixOptions } from '../../../dev/testing/factories';
import {
  createOnRoadTracker,
  FORKED_TEST_NETWORK,
  TEST_NETWORK,
  trackFixes,
} from '../../../dev/testing/trackingFactories';
import { MINUTE_MS } from '../../shared/constants/units';
import { refreshTracker } from './tracker';

const ROAD = { network: TEST_NETWORK, preferredBranches: [] };

function createFixes(kms: number[], options: FixOptions = {}): FixOptions[] {
  return kms.map(km => ({ ...options, km }));
}

describe('entering the road', () => {
  it('needs more than one fix', () => {
    expect(trackFixes([{ km: 10 }]).trip).toBeNull();
  });

  it.each([{ accuracyM: 50 }, { offsetM: 39 }, { speedKmh: 21 }])(
    'happens on the second fix with %o',
    options => {
      expect(trackFixes(createFixes([10, 10.02], options)).trip).not.toBeNull();
    },
  );

  it.each([{ accuracyM: 51 }, { offsetM: 41 }, { speedKmh: 20 }])(
    'does not happen when a fix with %o interrupts',
    options => {
      const tracker = trackFixes([
        { km: 10, offsetM: 39 },
        { km: 10.02, offsetM: 39, ...options },
        { km: 10.04, offsetM: 39 },
      ]);

      expect(tracker.trip).toBeNull();
    },
  );

  it.each([
    { carriageway: 'E', kms: [10, 10.02], expected: 'W' },
    { carriageway: 'W', kms: [10.02, 10], expected: 'E' },
  ] as const)(
    'takes direction $expected from the km change, though nearer to $carriageway',
    ({ carriageway, kms, expected }) => {
      const tracker = trackFixes(createFixes([...kms], { direction: carriageway }));

      expect(tracker.trip?.position.direction).toBe(expected);
    },
  );

  it.each([
    { alongKm: 0.019, expected: false },
    { alongKm: 0.02, expected: true },
  ])(
    'needs 70% of the movement along the road: $alongKm km along, 20 m across',
    ({ alongKm, expected }) => {
      const tracker = trackFixes([{ km: 10 }, { km: 10 + alongKm, offsetM: 20 }]);

      expect(tracker.trip !== null).toBe(expected);
    },
  );

  it('does not happen without movement', () => {
    expect(trackFixes(createFixes([10, 10])).trip).toBeNull();
  });

  it('does not happen for noise at a standstill on a receiver that reports no speed', () => {
    const kms = [10, 10.02, 9.99, 10.03, 10, 9.96, 9.94, 9.98, 9.95];

    expect(trackFixes(createFixes(kms, { speedKmh: null })).trip).toBeNull();
  });

  it.each([
    { kms: [10, 10.02, 10.04, 10.06, 10.08], expected: false },
    { kms: [10, 10.03, 10.06, 10.09, 10.12, 10.15], expected: true },
  ])('needs 100 m of travel on a receiver that reports no speed: $kms', ({ kms, expected }) => {
    expect(trackFixes(createFixes(kms, { speedKmh: null })).trip !== null).toBe(expected);
  });

  it('does not take a direction from a step against the last seconds of travel', () => {
    const slowFixes = createFixes([10, 10.005, 10.01, 10.015], { speedKmh: 18 });

    const tracker = trackFixes([...slowFixes, ...createFixes([10.028, 10.025], { speedKmh: 22 })]);

    expect(tracker.trip).toBeNull();
  });
});

describe('on the road', () => {
  it('stays on the road at a standstill', () => {
    const tracker = trackFixes(
      createFixes([10, 10, 10, 10], { speedKmh: 0 }),
      createOnRoadTracker(),
    );

    expect(tracker.trip?.position).toMatchObject({ direction: 'W', speedKmh: 0 });
  });

  it('follows fixes up to 80 m from the road', () => {
    const fixes = createFixes([10.02, 10.04, 10.06], { offsetM: 79 });

    expect(trackFixes(fixes, createOnRoadTracker()).trip?.position.km).toBeCloseTo(10.06, 3);
  });

  it('does not move for a fix less accurate than 50 m', () => {
    const tracker = trackFixes([{ km: 10.5, accuracyM: 51 }], createOnRoadTracker());

    expect(tracker.trip?.position.km).toBeCloseTo(10, 3);
  });

  it('keeps the position when the operator publishes another version of the road', () => {
    const { trip } = trackFixes([{ km: 10.02 }], createOnRoadTracker(), FORKED_TEST_NETWORK);

    expect(FORKED_TEST_NETWORK.routes).toContain(trip?.position.route);
  });

  it('ignores a fix without valid coordinates', () => {
    const tracker = createOnRoadTracker();

    expect(trackFixes([{ lat: NaN }], tracker)).toEqual(tracker);
  });

  it('keeps the furthest offset through jitter', () => {
    const fixes = createFixes([10.01, 9.99, 10], { speedKmh: 0 });

    expect(trackFixes(fixes, createOnRoadTracker()).trip?.furthestOffsetM).toBeCloseTo(10_010, 0);
  });

  it('discards a furthest offset that an outlier set', () => {
    const tracker = trackFixes(createFixes([10.13, 10.04, 10.06]), createOnRoadTracker());

    expect(tracker.trip?.furthestOffsetM).toBeCloseTo(10_060, 0);
  });
});

describe('leaving the road', () => {
  it.each([
    { offsetsM: [81, 81], expected: false },
    { offsetsM: [81, 81, 81], expected: true },
    { offsetsM: [81, 81, 79, 81, 81], expected: false },
  ])('needs three successive fixes beyond 80 m: $offsetsM', ({ offsetsM, expected }) => {
    const tracker = trackFixes(
      offsetsM.map(offsetM => ({ offsetM })),
      createOnRoadTracker(),
    );

    expect(tracker.trip === null).toBe(expected);
  });

  it.each([
    { offsetM: 179, expected: false },
    { offsetM: 181, expected: true },
  ])('subtracts an accuracy of 100 m from a distance of $offsetM m', ({ offsetM, expected }) => {
    const fixes = createFixes([10, 10, 10], { offsetM, accuracyM: 100 });

    expect(trackFixes(fixes, createOnRoadTracker()).trip === null).toBe(expected);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expected: false },
    { ageMs: 10 * MINUTE_MS, expected: true },
  ])('happens after 10 min without a fix: $ageMs ms', ({ ageMs, expected }) => {
    const tracker = createOnRoadTracker();

    const { trip } = refreshTracker(tracker, ROAD, tracker.history.lastReceivedAtMs + ageMs);

    expect(trip === null).toBe(expected);
  });
});

describe('reversing', () => {
  it('happens after 60 m backwards above 20 km/h', () => {
    const tracker = trackFixes(createFixes([9.98, 9.96, 9.939]), createOnRoadTracker());

    expect(tracker.trip?.position).toMatchObject({ direction: 'E', route: { direction: 'E' } });
  });

  it.each<[string, FixOptions[]]>([
    ['59 m backwards', createFixes([9.98, 9.96, 9.941])],
    ['a walk back', createFixes([9.97, 9.94, 9.91, 9.88], { speedKmh: 5 })],
    ['one fast fix after a walk back', [{ km: 9.9, speedKmh: 5 }, { km: 9.89 }]],
    ['an outlier behind the driver', createFixes([9.9, 9.85, 10.06])],
    ['the return from an outlier ahead', createFixes([10.2, 10.04, 10.06])],
    ['a parallel road 60 m away', createFixes([9.97, 9.94, 9.91, 9.88], { offsetM: 60 })],
    [
      'a loop ramp that crosses the road',
      [40, 20, 0, -20, -40].map((offsetM, index) => ({ km: 10 - 0.016 * index, offsetM })),
    ],
  ])('does not happen for %s', (_name, fixes) => {
    expect(trackFixes(fixes, createOnRoadTracker()).trip?.position.direction).toBe('W');
  });
});

describe('speed', () => {
  it('is the reported one when there is one', () => {
    const tracker = trackFixes([{ km: 10.1, speedKmh: 70 }], createOnRoadTracker());

    expect(tracker.trip?.position.speedKmh).toBe(70);
  });

  it('is derived from the last 5 s when a fix has none', () => {
    const fixes = createFixes([10.01, 10.02, 10.03, 10.04, 10.125], { speedKmh: null });

    expect(trackFixes(fixes, createOnRoadTracker()).trip?.position.speedKmh).toBeCloseTo(90, 0);
  });

  it('is derived across a gap from the fix before it', () => {
    const fix = { km: 10.5, speedKmh: null, timestampMs: 22_000 };

    expect(trackFixes([fix], createOnRoadTracker()).trip?.position.speedKmh).toBeCloseTo(90, 0);
  });
});

describe('timestamps', () => {
  function createPastFixes(count: number): FixOptions[] {
    return Array.from({ length: count }, (_, index) => ({
      km: 10 + 0.02 * (index + 1),
      timestampMs: -MINUTE_MS + 1_000 * index,
      speedKmh: null,
    }));
  }

  it('ignores a fix with the timestamp of the previous one', () => {
    const tracker = trackFixes([{ km: 10.02, timestampMs: 2_000 }], createOnRoadTracker());

    expect(tracker.trip?.position.km).toBeCloseTo(10, 3);
  });

  it('ignores three fixes in a row from an earlier clock', () => {
    expect(trackFixes(createPastFixes(3), createOnRoadTracker()).trip?.position.km).toBeCloseTo(
      10,
      3,
    );
  });

  it('accepts the new clock after them, with a correct speed', () => {
    const { trip } = trackFixes(createPastFixes(4), createOnRoadTracker());

    expect(trip?.position.km).toBeCloseTo(10.08, 3);
    expect(trip?.position.speedKmh).toBeCloseTo(72, 0);
  });

  it('never takes a repeated fix for a new clock', () => {
    const tracker = createOnRoadTracker();
    const repeatedFixes = createFixes([10, 10, 10, 10, 10], { timestampMs: 2_000 });

    expect(trackFixes(repeatedFixes, tracker).trip).toBe(tracker.trip);
  });
});
