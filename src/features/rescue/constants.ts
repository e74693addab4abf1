import type { RescueKind } from '../../shared/api/types';
import type { IconName } from '../../shared/components/Icon';
import { colors } from '../../shared/constants/theme';
import type { RescuePhase } from './hooks/useRescuePhase';

export const KIND_ICONS: Record<RescueKind, IconName> = {
  breakdown: 'car-wrench',
  accident: 'car-emergency',
  medical: 'medical-bag',
  other: 'dots-horizontal',
};

export const PHASE_APPEARANCES: Record<RescuePhase, { icon: IconName; color: string }> = {
  sending: { icon: 'access-point', color: colors.accent },
  failed: { icon: 'wifi-alert', color: colors.error },
  sent: { icon: 'send-check', color: colors.accent },
  overdue: { icon: 'clock-alert-outline', color: colors.warning },
  unchecked: { icon: 'cloud-off-outline', color: colors.warning },
  acknowledged: { icon: 'headset', color: colors.success },
  dispatched: { icon: 'tow-truck', color: colors.success },
  unknown: { icon: 'help-circle-outline', color: colors.warning },
  cancelled: { icon: 'close-circle-outline', color: colors.textSecondary },
  closed: { icon: 'check-circle-outline', color: colors.textSecondary },
};
