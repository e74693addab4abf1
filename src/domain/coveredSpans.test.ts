import { createEvent } from '../../dev/testing/factories';
import { createForkedTestRoadSegments, TEST_BRANCH } from '../../dev/testing/testRoad';
import type { TrafficEvent } from '../shared/api/types';
import { getCoveredSpans } from './coveredSpans';
import { getRoadNetwork } from './road/network';

const network = getRoadNetwork(createForkedTestRoadSegments());

describe('getCoveredSpans', () => {
  function getSegmentIds(event: TrafficEvent): string[] {
    return getCoveredSpans(network, event).map(span => span.segment.id);
  }

  it('lists the covered sections in driving order', () => {
    const event = createEvent({ direction: 'E', startKm: 12, endKm: 5 });

    expect(getSegmentIds(event)).toEqual(['e-delta-charlie', 'e-charlie-bravo']);
  });

  it('puts an event at a junction in the section that starts there', () => {
    expect(getSegmentIds(createEvent({ startKm: 5 }))).toEqual(['w-bravo-charlie']);
  });

  it('puts an event on the branch in a section of the branch', () => {
    expect(getSegmentIds(createEvent({ branch: TEST_BRANCH, startKm: 7 }))).toEqual([
      'w-hotel-india',
    ]);
  });
});
