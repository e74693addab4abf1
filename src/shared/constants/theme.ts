export const colors = {
  background: '#0A1020',
  surface: '#131C31',
  surfaceRaised: '#1C2743',
  border: '#27345A',
  chartBar: '#33446F',
  text: '#F4F7FF',
  textSecondary: '#A9B6D3',
  textMuted: '#8896B9',
  accent: '#22D3FF',
  onAccent: '#04121F',
  success: '#2EE08A',
  warning: '#FFB020',
  error: '#FF5F57',
  closed: '#C79BFF',
  info: '#6FA8FF',
  danger: '#D42A2F',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
} as const;

export const mapColors = {
  land: '#0E172B',
  water: '#071A33',
  park: '#10262E',
  builtUp: '#1B2542',
  road: '#2A3759',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_TARGET_DP = 48;
export const MOTION_DURATION_MS = 200;

/** One family per weight, by PostScript name: Android resolves a font by its file name. */
export const fonts = {
  regular: 'Barlow-Regular',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  numeric: 'BarlowSemiCondensed-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 37 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 29 },
  subtitle: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 17 },
  note: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  noteStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

/** The font sizes of `NumberText`. */
export const numberSizes = {
  xs: 16,
  sm: 21,
  md: 24,
  lg: 28,
  xl: 32,
  xxl: 40,
  display: 62,
} as const;

/** The font sizes of the driving display and the alert cards. */
export const hudSizes = {
  label: 13,
  caption: 15,
  body: 17,
  subtitle: 19,
  title: 22,
  heading: 28,
  value: 32,
  largeValue: 42,
  display: 56,
} as const;

const TINT_OPACITY = 0.14;

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

export function getTint(color: string): string {
  return withOpacity(color, TINT_OPACITY);
}

export function getGlow(color: string): { boxShadow: string } {
  return { boxShadow: `0 0 18px ${withOpacity(color, 0.35)}` };
}
