import type { TFunction } from 'i18next';

import {
  addBranchLabel,
  type FormatDistance,
  getHazardSentences,
} from '../../domain/alerts/alertLabels';
import type { AverageSpeedZone } from '../../domain/alerts/averageSpeed';
import type { FiredAlert, HazardAlert } from '../../domain/alerts/types';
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

interface AlertTextOptions {
  language: Language;
  t: TFunction;
  /** "Towards Pisa", for an alert that applies on one side of the fork only. */
  branchLabel: string | null;
  /** The position is an estimate. */
  isApproximate: boolean;
}

interface TextFormatters {
  t: TFunction;
  formatWritten: FormatDistance;
  formatSpoken: FormatDistance;
}

export function roundToStep(distanceM: number, stepM: number): number {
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

function joinSentences(sentences: (string | null | undefined)[]): string {
  return sentences.filter(Boolean).join('. ');
}

function getHazardTexts(alert: HazardAlert, formatters: TextFormatters): AlertTexts {
  const [title, ...details] = getHazardSentences(alert, formatters.t, formatters.formatWritten);
  return {
    title,
    body: joinSentences([...details, alert.subject?.event.description]),
    phrase: joinSentences(getHazardSentences(alert, formatters.t, formatters.formatSpoken)),
  };
}

function getAverageTexts(zone: AverageSpeedZone, { t, formatWritten }: TextFormatters): AlertTexts {
  const values = { average: Math.round(zone.averageKmh ?? 0), limit: zone.limitKmh };
  return {
    title: t('notifications.averageTitle', values),
    body: t('notifications.averageBody', { distance: formatWritten(zone.remainingM) }),
    phrase: t('notifications.spoken.average', values),
  };
}

function getUnlabelledTexts(alert: FiredAlert, formatters: TextFormatters): AlertTexts {
  if (alert.type === 'hazard') {
    return getHazardTexts(alert, formatters);
  }
  if (alert.type === 'average') {
    return getAverageTexts(alert.zone, formatters);
  }

  const { t, formatWritten, formatSpoken } = formatters;
  const subject = t(`common.checkpointKind.${alert.checkpoint.kind}`);
  const limit = alert.checkpoint.limitKmh;
  const summary = t('alerts.subjectIn', { subject, distance: formatWritten(alert.distanceM) });
  if (alert.type === 'overspeed') {
    const phrase = t('notifications.spoken.overspeed', { limit });
    return { title: t('notifications.overspeedTitle', { limit }), body: summary, phrase };
  }
  const distance = formatSpoken(alert.distanceM);
  const phrase = t('alerts.checkpointAnnouncement', { subject, limit, distance });
  return { title: summary, body: t('notifications.limit', { limit }), phrase };
}

export function getAlertTexts(alert: FiredAlert, options: AlertTextOptions): AlertTexts {
  const { language, t, branchLabel, isApproximate } = options;
  const formatter = createFormatter(language, t);

  function markIfApproximate(distance: string): string {
    return isApproximate ? t('alerts.approximate', { distance }) : distance;
  }

  const { title, body, phrase } = getUnlabelledTexts(alert, {
    t,
    formatWritten: distanceM => markIfApproximate(formatter.formatDistance(distanceM)),
    formatSpoken: distanceM => markIfApproximate(getSpokenDistance(distanceM, t, formatter)),
  });
  return {
    title: addBranchLabel(title, branchLabel),
    body,
    phrase: addBranchLabel(phrase, branchLabel),
  };
}
