import type { TrafficEvent } from '../shared/api/types';
import { type EventKind, getEventKind } from '../shared/utils/eventKind';
import { compareBySeverity } from './events';

/** The most serious kind among `events`, with its count. */
export function countMostSeriousKind(
  events: TrafficEvent[],
): { kind: EventKind; count: number } | undefined {
  const [mostSerious] = [...events].sort(compareBySeverity);
  if (!mostSerious) {
    return undefined;
  }
  const kind = getEventKind(mostSerious);
  return { kind, count: events.filter(event => getEventKind(event) === kind).length };
}
