import { KMH_PER_MPS, METRES_PER_KM, SECOND_MS } from '../../src/shared/constants/units';
import { createCheckpoint, createFix } from '../testing/factories';
import { TEST_SEGMENTS } from '../testing/trackingFactories';
import { replayDrive } from './replayDrive';

const START_MS = Date.parse('2026-05-12T08:00:00Z');
const CHECKPOINT_KM = 10;

interface Drive {
  intervalMs: number;
  hasSpeed: boolean;
  /** The true distance to the checkpoint. */
  getDistanceM: (seconds: number) => number;
  /** How far ahead of the car a fix is. */
  getErrorM?: (seconds: number) => number;
}

/** The true distance to the checkpoint at each alert of a drive that lasts 120 s. */
async function getAlertDistances({ intervalMs, hasSpeed, getDistanceM, getErrorM }: Drive) {
  const fixes = Array.from({ length: (120 * SECOND_MS) / intervalMs }, (_, index) => {
    const seconds = (index * intervalMs) / SECOND_MS;
    const speedKmh = (getDistanceM(seconds) - getDistanceM(seconds + 1)) * KMH_PER_MPS;
    return createFix({
      km: CHECKPOINT_KM + ((getErrorM?.(seconds) ?? 0) - getDistanceM(seconds)) / METRES_PER_KM,
      timestampMs: START_MS + index * intervalMs,
      speedKmh: hasSpeed ? speedKmh : null,
    });
  });
  const checkpoints = [createCheckpoint({ km: CHECKPOINT_KM, limitKmh: 60 })];
  const events = await replayDrive({ segments: TEST_SEGMENTS, checkpoints }, fixes);
  return events
    .filter(({ type }) => type === 'approach_alert' || type === 'overspeed_alert')
    .map(({ timestampMs }) => getDistanceM((timestampMs - START_MS) / SECOND_MS));
}

const AT_ALERT_DISTANCE = [expect.closeTo(500, -2)];

describe.each([
  { intervalMs: 200, hasSpeed: true },
  { intervalMs: 200, hasSpeed: false },
  { intervalMs: 1_000, hasSpeed: true },
  { intervalMs: 1_000, hasSpeed: false },
  { intervalMs: 6_000, hasSpeed: true },
  { intervalMs: 6_000, hasSpeed: false },
])('with a fix every $intervalMs ms, hasSpeed $hasSpeed', receiver => {
  const getDistanceM = (seconds: number) => 1_500 - 15 * seconds;

  it('alerts once, at the alert distance', async () => {
    expect(await getAlertDistances({ ...receiver, getDistanceM })).toEqual(AT_ALERT_DISTANCE);
  });

  it('does not alert early for four seconds of fixes 500 m ahead', async () => {
    const getErrorM = (seconds: number) => (seconds >= 42 && seconds < 46 ? 500 : 0);

    const distancesM = await getAlertDistances({ ...receiver, getDistanceM, getErrorM });

    expect(distancesM).toEqual(AT_ALERT_DISTANCE);
  });

  it('sounds no overspeed tone for multipath in a queue', async () => {
    const distancesM = await getAlertDistances({
      ...receiver,
      getDistanceM: seconds => Math.max(200, getDistanceM(seconds + 40)),
      getErrorM: seconds => (seconds >= 102 && seconds < 106 ? 110 : 0),
    });

    expect(distancesM).toEqual(AT_ALERT_DISTANCE);
  });
});
