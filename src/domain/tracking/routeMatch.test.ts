import type { FixOptions } from '../../../dev/testing/factories';
import { getKmEachSecond } from '../../../dev/testing/simulatedDrive';
import { TEST_BRANCH } from '../../../dev/testing/testRoad';
import { FORKED_TEST_NETWORK, trackFixes } from '../../../dev/testing/trackingFactories';
import type { RoadPosition } from '../road/position';
import { INITIAL_TRACKER } from './tracker';

function createDrive(fromKm: number, toKm: number, branch: string | null = null): FixOptions[] {
  const direction = toKm < fromKm ? 'E' : 'W';
  return getKmEachSecond(fromKm, toKm, 90).map(km => ({ branch, direction, km }));
}

function trackPosition(...drives: FixOptions[][]): RoadPosition | undefined {
  return trackFixes(drives.flat(), INITIAL_TRACKER, FORKED_TEST_NETWORK).trip?.position;
}

function getPossibleBranches(position: RoadPosition | undefined): (string | null)[] | undefined {
  return position?.possibleRoutes.map(route => route.branch);
}

const APPROACH = createDrive(14.8, 14.975);

it('keeps both routes possible while the two lines are close together', () => {
  const position = trackPosition(APPROACH, createDrive(0, 0.1, TEST_BRANCH));

  expect(getPossibleBranches(position)).toEqual([null, TEST_BRANCH]);
});

it('stays on the road on the branch', () => {
  const position = trackPosition(APPROACH, createDrive(0, 2, TEST_BRANCH));

  expect(position).toMatchObject({ branch: TEST_BRANCH, route: { branch: TEST_BRANCH } });
  expect(position?.km).toBeCloseTo(2, 3);
});

it('rules out the branch once the main line is clearly nearer', () => {
  expect(getPossibleBranches(trackPosition(APPROACH, createDrive(15, 15.3)))).toEqual([null]);
});

it('corrects a route that multipath decided wrongly', () => {
  const position = trackPosition(
    APPROACH,
    createDrive(0, 0.3, TEST_BRANCH),
    createDrive(15.325, 15.4),
  );

  expect(getPossibleBranches(position)).toEqual([null]);
});

it('stays on the branch where it crosses the main line before the merge', () => {
  const position = trackPosition(createDrive(1, 0.05, TEST_BRANCH));

  expect(getPossibleBranches(position)).toEqual([TEST_BRANCH]);
});

it('continues from the branch onto the main line', () => {
  const position = trackPosition(createDrive(1, 0, TEST_BRANCH), createDrive(14.975, 14.5));

  expect(position).toMatchObject({ branch: null, direction: 'E' });
  expect(position?.km).toBeCloseTo(14.5, 3);
});
