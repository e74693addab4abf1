import type { EventScope, EventSubtype, EventType, TrafficEvent } from '../api/types';

/** What an event is to a driver. It selects the event's name, icon, colour and advice. */
export type EventKind =
  EventType | EventSubtype | 'lane_closure' | 'entry_closure' | 'exit_closure';

export type EventClassification = Pick<TrafficEvent, 'type' | 'scope' | 'subtype'>;

const CLOSURE_KINDS: Record<EventScope, EventKind> = {
  carriageway: 'closure',
  lane: 'lane_closure',
  entry: 'entry_closure',
  exit: 'exit_closure',
};

/** A closure that blocks the way is named as one whatever its cause, except a wrong-way driver. */
export function getEventKind({ type, scope, subtype }: EventClassification): EventKind {
  if (type !== 'closure') {
    return subtype ?? type;
  }
  if (subtype && (scope === 'lane' || subtype === 'wrong_way_driver')) {
    return subtype;
  }
  return CLOSURE_KINDS[scope];
}
