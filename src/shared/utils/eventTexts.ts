import type { TFunction } from 'i18next';

import { type EventClassification, getEventKind } from './eventKind';

export function getEventName(event: EventClassification, t: TFunction): string {
  return t(`eventKinds.${getEventKind(event)}.name`);
}

export function getEventAdvice(event: EventClassification, t: TFunction): string {
  return t(`eventKinds.${getEventKind(event)}.advice`);
}
