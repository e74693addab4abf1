import { createCamera, createCheckpoint, createEvent } from '../../../../dev/testing/factories';
import { createTestRoadSegments } from '../../../../dev/testing/testRoad';
import { getSections } from '../../../domain/travelTimes';
import type { TrafficEvent } from '../../../shared/api/types';
import { findNearestCamera, getEventSections, getZoneLengthKm } from './itemContext';

describe('findNearestCamera', () => {
  it('ignores a nearer camera on the other carriageway', () => {
    const cameras = [createCamera({ direction: 'E', km: 10 }), createCamera({ km: 12 })];

    expect(findNearestCamera(cameras, { direction: 'W', km: 10 })).toBe(cameras[1]);
  });

  it('finds none beyond 5 km', () => {
    const cameras = [createCamera({ km: 15.1 })];

    expect(findNearestCamera(cameras, { direction: 'W', km: 10 })).toBeUndefined();
  });
});

describe('getZoneLengthKm', () => {
  const checkpoints = [
    createCheckpoint({ kind: 'average_start', km: 2 }),
    createCheckpoint({ kind: 'average_end', km: 9 }),
    createCheckpoint({ kind: 'average_start', km: 10 }),
    createCheckpoint({ kind: 'average_end', km: 14 }),
  ];

  it('measures from a start to the next end', () => {
    expect(getZoneLengthKm(checkpoints[2]!, checkpoints, 1)).toBe(4);
  });

  it('measures from an end to the previous start', () => {
    expect(getZoneLengthKm(checkpoints[1]!, checkpoints, 1)).toBe(7);
  });

  it('gives no length for a fixed checkpoint inside a zone', () => {
    expect(getZoneLengthKm(createCheckpoint({ km: 5 }), checkpoints, 1)).toBeUndefined();
  });
});

describe('getEventSections', () => {
  function getSegmentIds(event: TrafficEvent): string[] {
    const sections = getSections(createTestRoadSegments(), [], Date.now());
    const kmSign = event.direction === 'W' ? 1 : -1;
    return getEventSections(sections, event, kmSign).map(section => section.segment.id);
  }

  it('lists the covered sections in driving order', () => {
    const event = createEvent({ direction: 'E', startKm: 12, endKm: 5 });

    expect(getSegmentIds(event)).toEqual(['e-delta-charlie', 'e-charlie-bravo']);
  });

  it('puts an event at a junction in the section that starts there', () => {
    expect(getSegmentIds(createEvent({ startKm: 5 }))).toEqual(['w-bravo-charlie']);
  });
});
