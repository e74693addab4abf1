// Includes the typographic dashes and invisible direction marks of a number pasted from Contacts.
const PHONE_SEPARATOR_PATTERN = /[\s./()[\]\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const PHONE_NUMBER_PATTERN = /^\+?\d{6,15}$/;
const KM_UNIT_PATTERN = /^km\.?|km$/i;
/** "12", "12.5", "12,5", or km plus three digits of metres as on the posts: "12+500". */
const KM_PATTERN = /^(\d+)(?:[.,](\d*)|\s*\+\s*(\d{3}))?$/;

export function normalizePhoneNumber(input: string): string {
  return input.replace(PHONE_SEPARATOR_PATTERN, '');
}

export function isPhoneNumber(normalizedInput: string): boolean {
  return PHONE_NUMBER_PATTERN.test(normalizedInput);
}

/** Accepts the unit before or after the number. Null for anything but a km. */
export function parseKm(input: string): number | null {
  const match = KM_PATTERN.exec(input.trim().replace(KM_UNIT_PATTERN, '').trim());
  if (!match) {
    return null;
  }
  const [, wholeKm, decimals, metres] = match;
  return Number(`${wholeKm}.${decimals ?? metres ?? ''}`);
}

export function normalizeText(input: string): string {
  return input.replace(/\r\n?/g, '\n').trim();
}

/** Counts as the server does, where `length` would count an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
