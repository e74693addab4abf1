import type { RoadSegment } from '../shared/api/types';

/** The server's limits, which apply while the phone has no road data. */
const DEFAULT_KM_RANGE = { minKm: 0, maxKm: 2000 };

// Includes the typographic dashes and invisible direction marks of a number pasted from Contacts.
const PHONE_SEPARATOR_PATTERN = /[\s.()[\]\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const PHONE_NUMBER_PATTERN = /^\+?\d{6,15}$/;
const KM_PATTERN = /^\d+([.,]\d*)?$/;

export interface KmRange {
  minKm: number;
  maxKm: number;
}

export function normalizePhoneNumber(input: string): string {
  return input.replace(PHONE_SEPARATOR_PATTERN, '');
}

export function isPhoneNumber(normalizedInput: string): boolean {
  return PHONE_NUMBER_PATTERN.test(normalizedInput);
}

/** Rounded outwards, so that the sign nearest to either end of the road is inside it. */
export function getKmRange(segments: RoadSegment[]): KmRange {
  if (segments.length === 0) {
    return DEFAULT_KM_RANGE;
  }
  const kms = segments.flatMap(segment => [segment.startKm, segment.endKm]);
  return { minKm: Math.floor(Math.min(...kms)), maxKm: Math.ceil(Math.max(...kms)) };
}

/** Accepts a decimal point or comma. Null for anything but a number inside the range. */
export function parseKm(input: string, { minKm, maxKm }: KmRange): number | null {
  const text = input.trim();
  const km = Number(text.replace(',', '.'));
  return KM_PATTERN.test(text) && km >= minKm && km <= maxKm ? km : null;
}

export function normalizeText(input: string): string {
  return input.replace(/\r\n?/g, '\n').trim();
}

/** Counts as the server does, where `length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
