import type { EventType } from '../api/types';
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

export const EVENT_APPEARANCES: Record<EventType, { icon: IconName; color: string }> = {
  accident: { icon: 'car-emergency', color: colors.error },
  queue: { icon: 'car-multiple', color: colors.error },
  roadwork: { icon: 'traffic-cone', color: colors.warning },
  closure: { icon: 'minus-circle', color: colors.closed },
  weather: { icon: 'weather-fog', color: colors.info },
  other: { icon: 'information', color: colors.accent },
};

export const PLANNED_EVENT_ICON: IconName = 'calendar-clock';
export const CAMERA_ICON: IconName = 'cctv';
export const SERVICE_AREA_ICON: IconName = 'gas-station';
