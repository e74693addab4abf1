import {
  createCamera,
  createCheckpoint,
  createEvent,
  createStaticData,
  getIsoTime,
} from '../../../../dev/testing/factories';
import { createRoadPosition } from '../../../../dev/testing/trackingFactories';
import { getSections } from '../../../domain/travelTimes';
import { getUpcomingItems, getUpcomingSections } from './upcoming';

const position = createRoadPosition({ km: 2.5 });

it('positions the items of the next 10 km to scale', () => {
  const staticData = createStaticData({
    cameras: [createCamera({ km: 7.5 }), createCamera({ km: 14 })],
  });

  const items = getUpcomingItems(staticData, [], position, [Date.now()]);

  expect(items.map(item => item.offset)).toEqual([0.5]);
});

it('keeps the event where it would overlap a camera', () => {
  const staticData = createStaticData({ cameras: [createCamera({ km: 5 })] });

  const items = getUpcomingItems(staticData, [createEvent({ startKm: 5.2 })], position, [
    Date.now(),
  ]);

  expect(items.map(item => item.symbol.kind)).toEqual(['event']);
});

it("keeps an event that the driver is inside clear of the driver's arrow", () => {
  const events = [createEvent({ type: 'queue', startKm: 2, endKm: 4 })];

  const [item] = getUpcomingItems(createStaticData(), events, position, [Date.now()]);

  expect(item?.offset).toBeGreaterThan(0.05);
});

it('omits a mobile checkpoint outside its time window', () => {
  const checkpoint = createCheckpoint({ kind: 'mobile', km: 5, activeTo: getIsoTime(-1_000) });

  expect(
    getUpcomingItems(createStaticData({ checkpoints: [checkpoint] }), [], position, [Date.now()]),
  ).toEqual([]);
});

it('clips the sections to the bar', () => {
  const sections = getSections(createStaticData().segments, [], Date.now());

  const upcomingSections = getUpcomingSections(sections, position);

  expect(upcomingSections.map(({ startOffset, endOffset }) => [startOffset, endOffset])).toEqual([
    [0, 0.25],
    [0.25, 0.75],
    [0.75, 1],
  ]);
});
