import type { ReactNode } from 'react';

/** `full` is the card. At low speed it is a `tile` on the driving display, and a `pill` elsewhere. */
export type AlertCardLayout = 'full' | 'tile' | 'pill';

export interface AlertCardContent {
  backgroundColor: string;
  color: string;
  renderSymbol: (sizeDp: number) => ReactNode;
  title: string;
  /** The large figure: a distance or a delay. */
  figure: { value: string; unit?: string };
  branchLabel: string | null;
  /** A smaller line above `advice`. */
  adviceCaption?: string;
  advice: string;
  /** The part of the distance that has been driven since the alert fired, from 0 to 1. */
  progress: number;
  onDismiss: () => void;
}

export function getProgress(alert: { distanceM: number; initialDistanceM: number }): number {
  return 1 - Math.min(1, alert.distanceM / Math.max(1, alert.initialDistanceM));
}
