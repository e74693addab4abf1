import fc from 'fast-check';

import { createCheckpoint, createEvent, type FixOptions } from '../../../dev/testing/factories';
import {
  createRoadData,
  TEST_ALERT_SETTINGS,
  trackFixes,
} from '../../../dev/testing/trackingFactories';
import type { Checkpoint, Direction, TrafficEvent } from '../../shared/api/types';
import { getVehicleState } from '../tracking/vehicleState';
import { INITIAL_TRACKER } from '../tracking/tracker';
import { INITIAL_RULE_STATE, evaluateAlerts } from './evaluateAlerts';
import type { FiredAlert } from './types';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40, endOnFailure: true };
const SECONDS_PER_HOUR = 3_600;
const START_KM = 15;
const DRIVE_LENGTH_KM = 4;

interface Drive {
  direction: Direction;
  fixes: FixOptions[];
}

function getKm(direction: Direction, travelledKm: number): number {
  return direction === 'W' ? START_KM + travelledKm : START_KM - travelledKm;
}

const directionArbitrary = fc.constantFrom<Direction>('E', 'W');

const fixErrorArbitrary = fc.record({
  alongM: fc.integer({ min: -4, max: 4 }),
  offsetM: fc.integer({ min: -15, max: 15 }),
  accuracyM: fc.constantFrom(5, 5, 20, 50, 200),
  hasSpeed: fc.boolean(),
});

/** A drive at a steady speed, with position noise, inaccurate fixes and missing speeds. */
const driveArbitrary = fc
  .tuple(
    directionArbitrary,
    fc.integer({ min: 50, max: 160 }),
    fc.array(fixErrorArbitrary, { minLength: 20, maxLength: 20 }),
  )
  .map(([direction, speedKmh, errors]): Drive => {
    const stepKm = speedKmh / SECONDS_PER_HOUR;
    const fixes = Array.from({ length: Math.ceil(DRIVE_LENGTH_KM / stepKm) }, (_, index) => {
      const { alongM, hasSpeed, ...error } = errors[index % errors.length]!;
      const km = getKm(direction, index * stepKm + alongM / 1_000);
      return { ...error, direction, km, speedKmh: hasSpeed ? speedKmh : null };
    });
    return { direction, fixes };
  });

function collectAlerts(
  fixes: FixOptions[],
  checkpoints: Checkpoint[],
  events: TrafficEvent[],
): FiredAlert[] {
  const roadData = createRoadData({
    checkpoints,
    events: events.map(event => ({ event, receivedAtMs: 0 })),
    nowMs: 0,
  });
  let tracker = INITIAL_TRACKER;
  let ruleState = INITIAL_RULE_STATE;
  return fixes.flatMap(fix => {
    tracker = trackFixes([fix], tracker);
    const nowMs = tracker.history.lastReceivedAtMs;
    const vehicle = tracker.trip && getVehicleState(tracker.trip, nowMs);
    const evaluation = evaluateAlerts(ruleState, {
      vehicle,
      roadData,
      settings: TEST_ALERT_SETTINGS,
      nowMs,
    });
    ({ ruleState } = evaluation);
    return evaluation.firedAlerts;
  });
}

it("alerts once and in time for each checkpoint of the driver's direction, and for no other", () => {
  const distancesArbitrary = fc.uniqueArray(
    fc.integer({ min: 50, max: 130 }).map(step => step * 30),
    {
      maxLength: 6,
    },
  );

  fc.assert(
    fc.property(driveArbitrary, distancesArbitrary, ({ direction, fixes }, distancesM) => {
      const kms = distancesM
        .sort((first, second) => first - second)
        .map(distanceM => getKm(direction, distanceM / 1_000));
      const checkpoints = kms.flatMap(km => [
        createCheckpoint({ direction: 'E', km }),
        createCheckpoint({ direction: 'W', km }),
      ]);

      const alerts = collectAlerts(fixes, checkpoints, []).flatMap(alert =>
        alert.type === 'checkpoint' ? [alert] : [],
      );

      expect(alerts).toMatchObject(kms.map(km => ({ checkpoint: { direction, km } })));
      expect(alerts.filter(({ distanceM }) => distanceM < 350 || distanceM > 500)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it("alerts once for an accident exactly when it is in the driver's direction", () => {
  fc.assert(
    fc.property(
      driveArbitrary,
      directionArbitrary,
      fc.integer({ min: 1_500, max: 5_500 }),
      (drive, direction, distanceM) => {
        const event = createEvent({
          direction,
          startKm: getKm(drive.direction, distanceM / 1_000),
        });

        const alerts = collectAlerts(drive.fixes, [], [event]);

        expect(alerts).toHaveLength(direction === drive.direction ? 1 : 0);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('never repeats an alert that fired at a confirmed position, whatever the later fixes', () => {
  const approach = [9.49, 9.51].map(km => ({ km }));
  const erraticFixArbitrary = fc.record({
    km: fc.integer({ min: 9_300, max: 10_700 }).map(metres => metres / 1_000),
    offsetM: fc.constantFrom(0, 0, 0, 60, 300),
    accuracyM: fc.constantFrom(5, 5, 500),
    speedKmh: fc.constantFrom(0, 80, 400, null),
    timestampMs: fc.integer({ min: 0, max: 100_000 }),
  });

  fc.assert(
    fc.property(fc.array(erraticFixArbitrary, { minLength: 100, maxLength: 100 }), fixes => {
      const alerts = collectAlerts([...approach, ...fixes], [createCheckpoint({ km: 10 })], []);

      expect(alerts.filter(({ type }) => type === 'checkpoint')).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never alerts twice while usable fixes only advance, whatever their speeds', () => {
  const usableFixArbitrary = fc.record({
    km: fc.integer({ min: 9_300, max: 10_700 }).map(metres => metres / 1_000),
    offsetM: fc.constantFrom(0, 0, 0, 60),
    speedKmh: fc.constantFrom(0, 80, 400, null),
  });

  fc.assert(
    fc.property(fc.array(usableFixArbitrary, { minLength: 100, maxLength: 100 }), fixes => {
      const forwardFixes = [...fixes].sort((first, second) => first.km - second.km);
      const alerts = collectAlerts(forwardFixes, [createCheckpoint({ km: 10 })], []);

      expect(alerts.filter(({ type }) => type === 'checkpoint').length).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});
