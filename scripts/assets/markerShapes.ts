import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import type { CheckpointKind } from '../../src/shared/api/types';
import type { IconName } from '../../src/shared/components/Icon';
import { colors } from '../../src/shared/constants/theme';

/** Every shape is SVG centred on the origin, with a disc of this radius. */
export const DISC_RADIUS = 16;

const ICON_FONT_FAMILY = 'Material Design Icons';
const NUMBER_FONT_FAMILY = 'Barlow Semi Condensed';
/** The distance from a glyph's centre down to its baseline, as a fraction of the font size. */
const ICON_BASELINE_RATIO = 0.375;
const NUMBER_BASELINE_RATIO = 0.35;

const CHECKPOINT_BADGES: Record<CheckpointKind, { icon: IconName; color: string } | null> = {
  fixed: null,
  mobile: { icon: 'police-badge', color: colors.warning },
  average_start: { icon: 'timer', color: colors.accent },
  average_end: { icon: 'timer', color: colors.accent },
};

function drawIcon(icon: IconName, size: number, color: string): string {
  return `<text y="${size * ICON_BASELINE_RATIO}" font-family="${ICON_FONT_FAMILY}"
    font-size="${size}" text-anchor="middle" fill="${color}">&#${glyphs[icon]};</text>`;
}

function drawLimit(limitKmh: number): string {
  const size = limitKmh < 100 ? 15 : 12;
  return `<text y="${size * NUMBER_BASELINE_RATIO}" font-family="${NUMBER_FONT_FAMILY}"
    font-weight="bold" font-size="${size}" text-anchor="middle"
    fill="${colors.background}">${limitKmh}</text>`;
}

function drawDisc(color: string): string {
  return `<circle r="${DISC_RADIUS + 1}" fill="${colors.background}" opacity="0.6"/>
    <circle r="${DISC_RADIUS - 1}" fill="${color}" stroke="${colors.white}" stroke-width="2"/>`;
}

function drawCheckpointBadge(kind: CheckpointKind): string {
  const badge = CHECKPOINT_BADGES[kind];
  if (!badge) {
    return '';
  }
  return `<g transform="translate(12 -12)">
    <circle r="8" fill="${badge.color}" stroke="${colors.background}" stroke-width="1.5"/>
    ${drawIcon(badge.icon, 11, colors.onAccent)}</g>`;
}

export function drawIconDisc(icon: IconName, color: string, iconColor: string): string {
  return drawDisc(color) + drawIcon(icon, 19, iconColor);
}

/** Without `limitKmh`, the sign shows a speedometer instead of a number. */
export function drawCheckpointSign(kind: CheckpointKind, limitKmh?: number): string {
  const face =
    limitKmh === undefined ? drawIcon('speedometer', 17, colors.background) : drawLimit(limitKmh);
  return `${drawDisc(colors.danger)}<circle r="11" fill="${colors.white}"/>
    ${face}${drawCheckpointBadge(kind)}`;
}

/** The road sign for the end of a restriction: diagonal stripes on white. */
export function drawZoneEndSign(): string {
  return `${drawDisc(colors.white)}
    <g fill="none" stroke="${colors.background}" stroke-width="1.4">
      <circle r="13.5"/><path d="M-3.5 -13V13M0 -13.5V13.5M3.5 -13V13" transform="rotate(45)"/>
    </g>${drawCheckpointBadge('average_end')}`;
}

export function drawCountBadge(text: string): string {
  return `<g transform="translate(14 -14)">
    <circle r="8.5" fill="${colors.white}" stroke="${colors.background}" stroke-width="1.5"/>
    <text y="${12 * NUMBER_BASELINE_RATIO}" font-family="${NUMBER_FONT_FAMILY}" font-weight="bold"
      font-size="12" text-anchor="middle" fill="${colors.background}">${text}</text></g>`;
}

export function drawHalo(color: string): string {
  return `<circle r="${DISC_RADIUS * 1.5}" fill="${color}" opacity="0.14"/>
    <circle r="${DISC_RADIUS * 1.27}" fill="${color}" opacity="0.24"/>`;
}

/** It points north. */
export function drawDriverArrow(): string {
  return `<circle r="20" fill="${colors.accent}" opacity="0.22"/>
    <path d="M0 -13 10 11 0 6 -10 11Z" fill="${colors.accent}" stroke="${colors.white}"
      stroke-width="2.5" stroke-linejoin="round"/>`;
}

export function drawDriverDot(): string {
  return `<circle r="18" fill="${colors.accent}" opacity="0.22"/>
    <circle r="7" fill="${colors.accent}" stroke="${colors.white}" stroke-width="2.5"/>`;
}
