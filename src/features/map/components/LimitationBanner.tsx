import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAlertLimitations } from '../../../hooks/usePermissions';
import { useStaticDataQuery } from '../../../hooks/useRoadData';
import { useRuntime } from '../../../hooks/useRuntime';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import type { AlertLimitation } from '../../../shared/types/alertLimitation';
import { bannerStyles } from './bannerStyles';

type Action = 'turnOn' | 'turnOff' | 'allow' | 'retry';

const APPEARANCES: Record<AlertLimitation, { icon: IconName; action: Action }> = {
  location_denied: { icon: 'map-marker-off', action: 'turnOn' },
  location_approximate: { icon: 'map-marker-question', action: 'turnOn' },
  location_switched_off: { icon: 'map-marker-off', action: 'turnOn' },
  no_road_data: { icon: 'bell-off', action: 'retry' },
  background_location_denied: { icon: 'map-marker-alert', action: 'allow' },
  background_restricted: { icon: 'battery-lock', action: 'allow' },
  battery_saver_on: { icon: 'battery-alert-variant-outline', action: 'turnOff' },
  notifications_denied: { icon: 'bell-off', action: 'turnOn' },
  background_service_failed: { icon: 'bell-alert', action: 'retry' },
  automatic_start_failed: { icon: 'bell-alert', action: 'retry' },
};

/** Names the most serious thing that prevents alerts. Resolving it reveals the next. */
export function LimitationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useRuntime();
  const isLoadingRoad = useStaticDataQuery().isPending;
  const limitation = useAlertLimitations().find(
    candidate => !(candidate === 'no_road_data' && isLoadingRoad),
  );

  if (!limitation) {
    return null;
  }
  const { icon, action } = APPEARANCES[limitation];
  return (
    <Touchable
      onPress={() => void permissions.resolveLimitation(limitation)}
      style={[bannerStyles.banner, styles.banner]}
    >
      <Icon name={icon} size={20} color={colors.warning} />
      <Text variant="noteStrong" style={bannerStyles.texts}>
        {t(`map.limitation.${limitation}`)}
      </Text>
      <Text variant="noteStrong" color={colors.accent}>
        {t(`map.limitationAction.${action}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET_DP,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
