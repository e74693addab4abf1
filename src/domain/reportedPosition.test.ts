import { createFix } from '../../dev/testing/factories';
import {
  createForkedTestRoadSegments,
  getTestRoadCoordinates,
  TEST_BRANCH,
} from '../../dev/testing/testRoad';
import { MINUTE_MS } from '../shared/constants/units';
import {
  getFixPosition,
  getKmPostPosition,
  getLastKnownPosition,
  getSectionPosition,
} from './reportedPosition';
import { getRoadNetwork } from './road/network';

const segments = createForkedTestRoadSegments();
const network = getRoadNetwork(segments);

function createBranchFix(km: number, accuracyM: number) {
  return createFix({ ...getTestRoadCoordinates('W', km, 0, TEST_BRANCH), accuracyM });
}

describe('a fix', () => {
  it('has a km 195 m from the road', () => {
    expect(getFixPosition(network, createFix({ km: 12, offsetM: 195 })).km).toBeCloseTo(12, 2);
  });

  it('has only coordinates 205 m from the road', () => {
    const fix = createFix({ km: 12, offsetM: 205 });

    expect(getFixPosition(network, fix)).toMatchObject({ lat: fix.lat, lng: fix.lng, km: null });
  });

  it('on a branch has the km of that branch', () => {
    const position = getFixPosition(network, createBranchFix(1, 8));

    expect(position.branch).toBe(TEST_BRANCH);
    expect(position.km).toBeCloseTo(1, 2);
  });

  it('names no line when its accuracy covers both', () => {
    expect(getFixPosition(network, createBranchFix(3, 800))).toMatchObject({
      branch: null,
      km: null,
    });
  });
});

it.each([
  [0, MINUTE_MS, 5],
  [90, MINUTE_MS, 1505],
  [null, MINUTE_MS, 1505],
  [90, 20 * MINUTE_MS, 5005],
])('a fix at %p km/h that is %i ms old is accurate to %i m', (speedKmh, ageMs, expectedM) => {
  expect(getLastKnownPosition(network, createFix({ speedKmh }), ageMs).accuracyM).toBe(expectedM);
});

it.each([null, TEST_BRANCH])('places a km post on its carriageway of line %s', branch => {
  const expected = getTestRoadCoordinates('E', 7, 0, branch);

  const position = getKmPostPosition(network, { branch, direction: 'E', km: 7 });

  expect(position.lat).toBeCloseTo(expected.lat, 5);
  expect(position.lng).toBeCloseTo(expected.lng, 5);
});

it.each([
  [12, 500],
  [12.3, 100],
])('gives the post of km %d an accuracy of %i m', (km, accuracyM) => {
  const position = getKmPostPosition(network, { branch: null, direction: 'W', km });

  expect(position).toMatchObject({ km, accuracyM });
});

it('places a section at its middle, with half its length as the accuracy', () => {
  const segment = segments.find(({ id }) => id === 'e-golf-foxtrot')!;

  expect(getSectionPosition(network, segment)).toMatchObject({ km: 27.5, accuracyM: 2500 });
});
