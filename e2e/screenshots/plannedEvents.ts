import dayjs from 'dayjs';

import { createEvent } from '../../dev/testing/factories';
import type { TrafficEvent } from '../../src/shared/api/types';

function getIsoTimeAt(dayOffset: number, hour: number): string {
  return dayjs().startOf('day').add(dayOffset, 'day').hour(hour).toISOString();
}

/** A closure tonight between Ginestra and Montelupo, and roadworks in six days. */
export function createPlannedEvents(): TrafficEvent[] {
  return [
    createEvent({
      id: 'night-closure',
      type: 'closure',
      startKm: 15.2,
      endKm: 18.8,
      description: 'Resurfacing.',
      startedAt: getIsoTimeAt(0, 22),
      endsAt: getIsoTimeAt(1, 6),
    }),
    createEvent({
      id: 'day-roadworks',
      type: 'roadwork',
      direction: 'E',
      startKm: 44,
      endKm: 41.5,
      description: 'One lane open.',
      startedAt: getIsoTimeAt(6, 9),
      endsAt: getIsoTimeAt(6, 16),
    }),
  ];
}
