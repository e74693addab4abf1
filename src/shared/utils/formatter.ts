import 'dayjs/locale/it';

import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS, METRES_PER_KM, MINUTE_MS } from '../constants/units';
import type { Language } from '../types/language';

const DISTANCE_STEP_M = 10;
const MAX_YEARLESS_DISTANCE_MS = 180 * DAY_MS;
const MAX_DATELESS_DISTANCE_MS = 12 * HOUR_MS;
const MAX_FRACTIONAL_DISTANCE_KM = 10;

/** An ISO 8601 string or epoch milliseconds. */
type Timestamp = string | number;

export interface Quantity {
  value: string;
  unit: string;
}

export interface Formatter {
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Whole minutes, never less than 1. */
  formatMinutes: (minutes: number) => string;
  /** "16.9" */
  formatKm: (km: number) => string;
  /** "19.2–19.8", or one value when both ends round to it. */
  formatKmRange: (startKm: number, endKm: number) => string;
  /** 480 m, 2.3 km or 35 km, with the unit apart for a smaller typeface. */
  getDistanceQuantity: (distanceM: number) => Quantity;
  formatDistance: (distanceM: number) => string;
  /** "07:48" */
  formatTime: (timestamp: Timestamp) => string;
  /** "4 Jan", or any other Day.js `pattern`. */
  formatDate: (timestamp: Timestamp, pattern?: string) => string;
  /** "4 Jan", with the year when it is over half a year from `nowMs`. */
  formatDay: (timestamp: Timestamp, nowMs: number) => string;
  /** The time for today or within 12 h of `nowMs`, and otherwise the date. */
  formatTimeOrDate: (timestamp: Timestamp, nowMs: number) => string;
  /** The time for today, and "4 Jan, 07:48" for any other day. */
  formatDateTime: (timestamp: Timestamp, nowMs: number) => string;
  /** "just now", "12 min ago", "3 h ago" or "2 days ago". */
  formatAge: (timestamp: Timestamp, nowMs: number) => string;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, fractionDigits: number): Intl.NumberFormat {
  const key = `${language}:${fractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

export function createFormatter(language: Language, t: TFunction): Formatter {
  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(language, fractionDigits).format(value);
  }

  function formatMinutes(minutes: number): string {
    return formatNumber(Math.max(1, minutes));
  }

  function formatKm(km: number): string {
    return formatNumber(km, 1);
  }

  function formatKmRange(startKm: number, endKm: number): string {
    const start = formatKm(startKm);
    const end = formatKm(endKm);
    return start === end ? start : `${start}–${end}`;
  }

  function getDistanceQuantity(distanceM: number): Quantity {
    const roundedM = Math.round(distanceM / DISTANCE_STEP_M) * DISTANCE_STEP_M;
    if (roundedM < METRES_PER_KM) {
      return { value: formatNumber(roundedM), unit: 'm' };
    }
    const distanceKm = distanceM / METRES_PER_KM;
    const fractionDigits = distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0;
    return { value: formatNumber(distanceKm, fractionDigits), unit: 'km' };
  }

  function formatDistance(distanceM: number): string {
    const { value, unit } = getDistanceQuantity(distanceM);
    return `${value} ${unit}`;
  }

  function formatDate(timestamp: Timestamp, pattern = 'D MMM'): string {
    return dayjs(timestamp).locale(language).format(pattern);
  }

  function formatDay(timestamp: Timestamp, nowMs: number): string {
    const needsYear = Math.abs(dayjs(timestamp).diff(nowMs)) > MAX_YEARLESS_DISTANCE_MS;
    return formatDate(timestamp, needsYear ? 'D MMM YYYY' : 'D MMM');
  }

  function formatTime(timestamp: Timestamp): string {
    return formatDate(timestamp, 'HH:mm');
  }

  function formatTimeOrDate(timestamp: Timestamp, nowMs: number): string {
    const time = dayjs(timestamp);
    return time.isSame(nowMs, 'day') || Math.abs(time.diff(nowMs)) <= MAX_DATELESS_DISTANCE_MS
      ? formatTime(timestamp)
      : formatDay(timestamp, nowMs);
  }

  function formatDateTime(timestamp: Timestamp, nowMs: number): string {
    const isToday = dayjs(timestamp).isSame(nowMs, 'day');
    return isToday
      ? formatTime(timestamp)
      : `${formatDay(timestamp, nowMs)}, ${formatTime(timestamp)}`;
  }

  function formatAge(timestamp: Timestamp, nowMs: number): string {
    const ageMs = nowMs - dayjs(timestamp).valueOf();
    if (ageMs < MINUTE_MS) {
      return t('common.age.now');
    }
    if (ageMs < HOUR_MS) {
      return t('common.age.minutes', { value: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('common.age.hours', { value: Math.floor(ageMs / HOUR_MS) });
    }
    return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    formatNumber,
    formatMinutes,
    formatKm,
    formatKmRange,
    getDistanceQuantity,
    formatDistance,
    formatTime,
    formatDate,
    formatDay,
    formatTimeOrDate,
    formatDateTime,
    formatAge,
  };
}
