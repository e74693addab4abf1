/** The wording that cards, notifications and speech share. */
import type { TFunction } from 'i18next';

import type { StaticData } from '../../shared/api/types';
import { getEventKind } from '../../shared/utils/eventKind';
import { getEventAdvice, getEventName } from '../../shared/utils/eventTexts';
import { findOffsetRange } from '../road/offsets';
import { isBeyondFork, type RoadPosition } from '../road/position';
import type { RoadPoint, RoadRange } from '../road/roadPoint';
import { formatDirection } from '../roadLabels';
import type { EventAhead, HazardAlert } from './types';

export type FormatDistance = (distanceM: number) => string;

/** "Towards Pisa" when the driver passes `location` on only some possible routes, else null. */
export function findBranchLabel(
  staticData: StaticData,
  position: RoadPosition,
  location: RoadPoint | RoadRange,
  t: TFunction,
): string | null {
  const isRouteSpecific =
    'km' in location
      ? isBeyondFork(position, location)
      : position.possibleRoutes.some(route => !findOffsetRange(route, location));
  return isRouteSpecific ? formatDirection(staticData, location, t) : null;
}

export function addBranchLabel(text: string, branchLabel: string | null): string {
  return branchLabel === null ? text : `${branchLabel}: ${text}`;
}

/** A closure's name says what is closed. An exit's closure warns only when it is the commute's. */
export function getHazardName({ event }: Pick<EventAhead, 'event'>, t: TFunction): string {
  switch (getEventKind(event)) {
    case 'closure':
      return t('alerts.roadClosed');
    case 'exit_closure':
      return t('alerts.commuteExitClosed');
    default:
      return getEventName(event, t);
  }
}

/** "Accident in 2.0 km", or "Accident ahead" for a driver who is inside its range. */
export function describeEventAhead(
  { event, distanceM }: EventAhead,
  t: TFunction,
  formatDistance: FormatDistance,
): string {
  const subject = getHazardName({ event }, t);
  if (distanceM === 0) {
    return t('alerts.hazardAhead', { subject });
  }
  const distance = formatDistance(distanceM);
  return getEventKind(event) === 'exit_closure'
    ? t('alerts.commuteExitClosedIn', { distance })
    : t('alerts.subjectIn', { subject, distance });
}

export function getHazardAdvice({ event }: EventAhead, t: TFunction): string {
  return getEventKind(event) === 'exit_closure'
    ? t('alerts.useAnotherExit')
    : getEventAdvice(event, t);
}

/** What the hazard is, then what else the driver must know. Each distance names its subject. */
export function getHazardSentences(
  alert: HazardAlert,
  t: TFunction,
  formatDistance: FormatDistance,
): [string, ...string[]] {
  const { subject, precedingEvent, lastExitName, delayMinutes, distanceM } = alert;
  const sentences: [string, ...string[]] = [
    subject ? describeEventAhead(subject, t, formatDistance) : t('alerts.slowTraffic'),
  ];
  if (precedingEvent) {
    sentences.push(describeEventAhead({ event: precedingEvent, distanceM }, t, formatDistance));
  }
  if (delayMinutes !== null) {
    sentences.push(t('alerts.delay', { minutes: Math.round(delayMinutes) }));
  }
  if (lastExitName !== null) {
    const distance = formatDistance(distanceM);
    sentences.push(t('alerts.lastExitNamed', { exit: lastExitName, distance }));
  } else if (subject && (subject.event.subtype || subject.event.scope === 'exit')) {
    sentences.push(getHazardAdvice(subject, t));
  }
  return sentences;
}
