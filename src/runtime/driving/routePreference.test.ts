import { createCheckpoint } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../../dev/testing/testRoad';
import type { Checkpoint } from '../../shared/api/types';

function startOnForkedRoad(checkpoints: Checkpoint[] = []): Promise<TestPhone> {
  const segments = createForkedTestRoadSegments();
  return startTestRuntime({ data: { road: FORKED_TEST_ROAD, segments, checkpoints } });
}

async function getBranchBeforeFork(phone: TestPhone): Promise<string | null | undefined> {
  await phone.drive({ fromKm: 14, toKm: 14.1 });
  return phone.runtime.store.tracking.getState().position?.route.branch;
}

async function driveBranchAndRestart(phone: TestPhone): Promise<void> {
  await phone.drive({ branch: TEST_BRANCH, fromKm: 1, toKm: 1.1 });
  await phone.restart();
}

it('follows the main line by default', async () => {
  expect(await getBranchBeforeFork(await startOnForkedRoad())).toBeNull();
});

it('follows the route last driven, also after a restart', async () => {
  const phone = await startOnForkedRoad();
  await driveBranchAndRestart(phone);

  expect(await getBranchBeforeFork(phone)).toBe(TEST_BRANCH);
});

it.each([
  { exit: 'Echo', expected: null },
  { exit: 'Hotel', expected: TEST_BRANCH },
  { exit: 'Charlie', expected: TEST_BRANCH },
])('after a drive on the branch, follows $expected to exit $exit', async ({ exit, expected }) => {
  const phone = await startOnForkedRoad();
  await driveBranchAndRestart(phone);

  phone.runtime.store.commute.setState({ junctions: { entry: 'Alpha', exit } });

  expect(await getBranchBeforeFork(phone)).toBe(expected);
});

it('alerts before the fork for a checkpoint on the route that it does not follow', async () => {
  const checkpoint = createCheckpoint({ branch: TEST_BRANCH, km: 0.2 });
  const phone = await startOnForkedRoad([checkpoint]);

  await phone.drive({ fromKm: 14.6, toKm: 14.75 });

  expect(phone.runtime.store.alerts.getState().checkpointAlert).toMatchObject({ checkpoint });
});
