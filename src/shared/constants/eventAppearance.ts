import type { IconName } from '../components/Icon';
import { type EventClassification, type EventKind, getEventKind } from '../utils/eventKind';
import { colors } from './theme';

interface EventAppearance {
  icon: IconName;
  color: string;
}

export const EVENT_APPEARANCES: Record<EventKind, EventAppearance> = {
  accident: { icon: 'car-emergency', color: colors.error },
  queue: { icon: 'car-multiple', color: colors.error },
  roadwork: { icon: 'traffic-cone', color: colors.warning },
  closure: { icon: 'minus-circle', color: colors.closed },
  lane_closure: { icon: 'call-merge', color: colors.warning },
  entry_closure: { icon: 'boom-gate', color: colors.closed },
  exit_closure: { icon: 'call-split', color: colors.closed },
  weather: { icon: 'weather-cloudy-alert', color: colors.info },
  other: { icon: 'information', color: colors.accent },
  stopped_vehicle: { icon: 'car-brake-alert', color: colors.error },
  wrong_way_driver: { icon: 'swap-vertical-bold', color: colors.error },
  obstacle: { icon: 'alert-octagon', color: colors.error },
  person_or_animal: { icon: 'walk', color: colors.error },
  ice: { icon: 'snowflake', color: colors.info },
  fog: { icon: 'weather-fog', color: colors.info },
  flooding: { icon: 'waves', color: colors.info },
};

/** An outdated event keeps its icon and loses its colour. */
export function getEventAppearance(
  event: EventClassification,
  isOutdated = false,
): EventAppearance {
  const { icon, color } = EVENT_APPEARANCES[getEventKind(event)];
  return { icon, color: isOutdated ? colors.textMuted : color };
}
