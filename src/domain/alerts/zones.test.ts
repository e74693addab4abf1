import { createCheckpoint } from '../../../dev/testing/factories';
import { TEST_BRANCH } from '../../../dev/testing/testRoad';
import { FORKED_TEST_NETWORK } from '../../../dev/testing/trackingFactories';
import type { Checkpoint } from '../../shared/api/types';
import { findZone } from './zones';

function createStart(km: number): Checkpoint {
  return createCheckpoint({ id: `start-${km}`, kind: 'average_start', km });
}

function createEnd(km: number, branch: string | null = null): Checkpoint {
  return createCheckpoint({ id: `end-${km}`, kind: 'average_end', branch, km });
}

function findLengthM(checkpoints: Checkpoint[], index: number): number | undefined {
  const zone = findZone(FORKED_TEST_NETWORK, checkpoints, checkpoints[index]!);
  return zone && Math.round(zone.endM - zone.startM);
}

it.each([
  { index: 0, expected: undefined },
  { index: 1, expected: 4_000 },
  { index: 2, expected: 4_000 },
])('pairs an end with the last start before it: checkpoint $index', ({ index, expected }) => {
  expect(findLengthM([createStart(1), createStart(5), createEnd(9)], index)).toBe(expected);
});

it('pairs across a shared gantry whose start is a few metres before its end', () => {
  const checkpoints = [createStart(1), createStart(4.99), createEnd(5), createEnd(9)];

  expect([0, 1].map(index => findLengthM(checkpoints, index))).toEqual([4_000, 4_010]);
});

it('pairs a start before the fork with an end on the branch', () => {
  expect(findLengthM([createStart(14), createEnd(2, TEST_BRANCH)], 0)).toBe(3_000);
});
