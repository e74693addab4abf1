import { createCheckpoint, createStaticData, getIsoTime } from '../../../../dev/testing/factories';
import type { Checkpoint } from '../../../shared/api/types';
import { HOUR_MS } from '../../../shared/constants/units';
import { getMapItems } from './mapItems';

function getImages(checkpoints: Checkpoint[]): string[] {
  return getMapItems(createStaticData({ checkpoints }), [], [Date.now()]).map(item => item.image);
}

it.each([
  ['fixed', 90, 'checkpoint_fixed_90'],
  ['mobile', 70, 'checkpoint_mobile_70'],
  ['average_start', 110, 'checkpoint_average_start_110'],
  ['average_end', 110, 'checkpoint_average_end'],
] as const)('draws a %s checkpoint with limit %i as %s', (kind, limitKmh, expectedImage) => {
  expect(getImages([createCheckpoint({ kind, limitKmh })])).toEqual([expectedImage]);
});

it('draws no number for a limit that has no image', () => {
  expect(getImages([createCheckpoint({ limitKmh: 85 })])).toEqual(['checkpoint_fixed']);
});

it('omits a mobile checkpoint before its active window', () => {
  const checkpoint = createCheckpoint({ kind: 'mobile', activeFrom: getIsoTime(HOUR_MS) });

  expect(getImages([checkpoint])).toEqual([]);
});

it('omits a mobile checkpoint after its active window', () => {
  const checkpoint = createCheckpoint({ kind: 'mobile', activeTo: getIsoTime(-HOUR_MS) });

  expect(getImages([checkpoint])).toEqual([]);
});

it('ranks a mobile checkpoint above a fixed one', () => {
  const checkpoints = [createCheckpoint({ km: 1 }), createCheckpoint({ kind: 'mobile', km: 2 })];

  expect(getImages(checkpoints)).toEqual(['checkpoint_mobile_90', 'checkpoint_fixed_90']);
});
