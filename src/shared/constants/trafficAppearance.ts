import type { IconName } from '../components/Icon';
import type { SectionState } from '../types/traffic';
import { colors } from './theme';

export const SECTION_STATE_COLORS: Record<SectionState, string> = {
  free: colors.success,
  slow: colors.warning,
  queued: colors.error,
  closed: colors.closed,
  stale: colors.textMuted,
};

export const PLANNED_EVENT_ICON: IconName = 'calendar-clock';
export const CAMERA_ICON: IconName = 'cctv';
export const SERVICE_AREA_ICON: IconName = 'gas-station';
