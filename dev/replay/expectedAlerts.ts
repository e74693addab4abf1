import { readFileSync } from 'node:fs';

import type { ReplayEvent } from './replayDrive';

interface ExpectedCheckpoint {
  /** The least and the most approach alerts. */
  alertCount: [number, number];
  /** At least one approach alert is in this interval. */
  windowMs?: [number, number];
  overspeedCount: number;
}

/** A synthetic drive's `expected.json`. A checkpoint that it does not list has no alert. */
interface ExpectedAlerts {
  checkpoints: Record<string, ExpectedCheckpoint>;
  maxRoadEntryCount?: number;
}

const NO_ALERT: ExpectedCheckpoint = { alertCount: [0, 0], overspeedCount: 0 };

export function readExpectedAlerts(path: string): ExpectedAlerts {
  return JSON.parse(readFileSync(path, 'utf8')) as ExpectedAlerts;
}

function isWithin(value: number, [min, max]: [number, number]): boolean {
  return value >= min && value <= max;
}

function findCheckpointDeviations(
  events: ReplayEvent[],
  { alertCount, windowMs, overspeedCount }: ExpectedCheckpoint,
): string[] {
  const alerts = events.filter(({ type }) => type === 'approach_alert');
  const overspeedAlerts = events.filter(({ type }) => type === 'overspeed_alert');
  const deviations: string[] = [];
  if (!isWithin(alerts.length, alertCount)) {
    deviations.push(`${alerts.length} approach alerts, expected ${alertCount.join(' to ')}`);
  }
  if (windowMs && !alerts.some(({ timestampMs }) => isWithin(timestampMs, windowMs))) {
    deviations.push(`no approach alert from ${windowMs.join(' to ')} ms`);
  }
  if (overspeedAlerts.length !== overspeedCount) {
    deviations.push(`${overspeedAlerts.length} overspeed alerts, expected ${overspeedCount}`);
  }
  return deviations;
}

/** One message for each expectation that `events` do not meet. */
export function findDeviations(events: ReplayEvent[], expected: ExpectedAlerts): string[] {
  const alerts = events.filter(event => 'checkpointId' in event);
  const ids = new Set([
    ...Object.keys(expected.checkpoints),
    ...alerts.map(alert => alert.checkpointId),
  ]);
  const deviations = [...ids].flatMap(id =>
    findCheckpointDeviations(
      alerts.filter(alert => alert.checkpointId === id),
      expected.checkpoints[id] ?? NO_ALERT,
    ).map(deviation => `${id}: ${deviation}`),
  );
  const entryCount = events.filter(({ type }) => type === 'road_entered').length;
  if (entryCount > (expected.maxRoadEntryCount ?? Infinity)) {
    deviations.push(`${entryCount} road entries, expected at most ${expected.maxRoadEntryCount}`);
  }
  return deviations;
}
