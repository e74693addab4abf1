import {
  createForkedTestRoadSegments,
  FORKED_TEST_ROAD,
  TEST_BRANCH,
} from '../../dev/testing/testRoad';
import { createI18n } from '../i18n';
import { formatDirection } from './roadLabels';

const staticData = { road: FORKED_TEST_ROAD, segments: createForkedTestRoadSegments() };

it.each([
  [null, 'W', 'Towards Westport'],
  [null, 'E', 'Towards Eastfield'],
  [TEST_BRANCH, 'W', 'Towards Harbour'],
  [TEST_BRANCH, 'E', 'From Harbour'],
] as const)('names branch %s in direction %s "%s"', async (branch, direction, expectedLabel) => {
  const { t } = await createI18n('en');

  expect(formatDirection(staticData, { branch, direction }, t)).toBe(expectedLabel);
});
