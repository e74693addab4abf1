import type { Direction, EventType } from '../api/types';

export type DirectionChoice = Direction | 'both';

export interface EventFilter {
  direction: DirectionChoice;
  type: EventType | 'all';
}
