import type { ReplayEvent } from './replayDrive';
import { scoreReplay } from './scoreReplay';

const PASS = {
  checkpoint_id: 'listed',
  is_required: 'true',
  earliest_ms: 10,
  latest_ms: 20,
  passed_ms: 30,
} as const;

function createAlert(timestampMs: number, checkpointId = 'listed'): ReplayEvent {
  return { type: 'approach_alert', timestampMs, checkpointId, distanceM: 500 };
}

it.each([
  ['a timely alert', [createAlert(15)], { timelyCount: 1, missedIds: [], falseIds: [] }],
  ['an early alert', [createAlert(9)], { missedIds: ['listed'] }],
  ['a late alert', [createAlert(21)], { missedIds: ['listed'] }],
  ['an alert after the pass', [createAlert(31)], { falseIds: ['listed'] }],
  ['a repeat', [createAlert(15), createAlert(16)], { falseIds: ['listed'] }],
  ['an unlisted checkpoint', [createAlert(15, 'unlisted')], { falseIds: ['unlisted'] }],
])('scores %s', (_name, events, expected) => {
  expect(scoreReplay(events, [PASS])).toMatchObject(expected);
});
