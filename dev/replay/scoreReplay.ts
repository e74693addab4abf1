import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

import type { ReplayEvent } from './replayDrive';

/** One row of a recording's `expected.csv`. */
interface ExpectedPass {
  checkpoint_id: string;
  is_required: 'true' | 'false';
  earliest_ms: number;
  latest_ms: number;
  passed_ms: number;
}

interface ReplayScore {
  timelyCount: number;
  /** Required checkpoints without an alert between `earliest_ms` and `latest_ms`. */
  missedIds: string[];
  /** Alerts for an unlisted checkpoint, repeats, and alerts after `passed_ms`. */
  falseIds: string[];
}

export function readExpectedPasses(path: string): ExpectedPass[] {
  return parse(readFileSync(path), { columns: true, cast: true }) as ExpectedPass[];
}

export function scoreReplay(events: ReplayEvent[], passes: ExpectedPass[]): ReplayScore {
  const alertTimesMs = new Map<string, number>();
  const falseIds: string[] = [];
  for (const event of events) {
    if (event.type === 'approach_alert') {
      const pass = passes.find(({ checkpoint_id }) => checkpoint_id === event.checkpointId);
      if (!pass || alertTimesMs.has(event.checkpointId) || event.timestampMs > pass.passed_ms) {
        falseIds.push(event.checkpointId);
      } else {
        alertTimesMs.set(event.checkpointId, event.timestampMs);
      }
    }
  }

  const requiredPasses = passes.filter(pass => pass.is_required === 'true');
  const missedPasses = requiredPasses.filter(pass => {
    const timeMs = alertTimesMs.get(pass.checkpoint_id);
    return timeMs === undefined || timeMs < pass.earliest_ms || timeMs > pass.latest_ms;
  });
  return {
    timelyCount: requiredPasses.length - missedPasses.length,
    missedIds: missedPasses.map(pass => pass.checkpoint_id),
    falseIds,
  };
}
