import type { TFunction } from 'i18next';

import type { FiredAlert } from '../../domain/alerts/types';
import { METRES_PER_KM } from '../../shared/constants/units';
import type { Language } from '../../shared/types/language';
import { createFormatter, type Formatter } from '../../shared/utils/formatter';

const SPOKEN_METRES_STEP_M = 50;
const SPOKEN_KILOMETRES_STEP_M = 500;

export interface AlertTexts {
  title: string;
  body: string;
  phrase: string;
}

function roundToStep(distanceM: number, stepM: number): number {
  return Math.max(stepM, Math.round(distanceM / stepM) * stepM);
}

/** Coarser than the written distance, and with the unit in full for the speech engine. */
function getSpokenDistance(distanceM: number, t: TFunction, formatter: Formatter): string {
  const metres = roundToStep(distanceM, SPOKEN_METRES_STEP_M);
  if (metres < METRES_PER_KM) {
    return t('notifications.spoken.metres', { value: metres });
  }
  const count = roundToStep(distanceM, SPOKEN_KILOMETRES_STEP_M) / METRES_PER_KM;
  const value = formatter.formatNumber(count, Number.isInteger(count) ? 0 : 1);
  return t('notifications.spoken.kilometres', { count, value });
}

export function getAlertTexts(alert: FiredAlert, language: Language, t: TFunction): AlertTexts {
  const formatter = createFormatter(language, t);
  const distance = formatter.formatDistance(alert.distanceM);
  const spokenDistance = getSpokenDistance(alert.distanceM, t, formatter);

  if (alert.type === 'hazard') {
    const { event, exitName: exit } = alert;
    const subject = t(`common.eventType.${event.type}`);
    const body = event.description;
    if (exit !== null) {
      const phrase = t('notifications.spoken.exit', { exit, distance: spokenDistance });
      return { title: t('notifications.exitTitle', { exit, distance }), body, phrase };
    }
    const phrase = t('notifications.spoken.hazard', { subject, distance: spokenDistance });
    return { title: t('notifications.title', { subject, distance }), body, phrase };
  }

  const subject = t(`common.checkpointKind.${alert.checkpoint.kind}`);
  const limit = alert.checkpoint.limitKmh;
  const summary = t('notifications.title', { subject, distance });
  if (alert.type === 'overspeed') {
    const phrase = t('notifications.spoken.overspeed', { limit });
    return { title: t('notifications.overspeedTitle', { limit }), body: summary, phrase };
  }
  const phrase = t('notifications.spoken.checkpoint', { subject, limit, distance: spokenDistance });
  return { title: summary, body: t('notifications.limit', { limit }), phrase };
}
