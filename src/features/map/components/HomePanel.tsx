import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../shared/components/Button';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import {
  colors,
  MIN_TOUCH_TARGET_DP,
  radii,
  spacing,
  withOpacity,
} from '../../../shared/constants/theme';
import { CAMERA_ICON } from '../../../shared/constants/trafficAppearance';
import { useTracking } from '../../../store/hooks/useAppStore';
import { useLocationLimitation } from '../../../store/hooks/usePermissions';
import { HomeCommuteRow } from '../../travelTimes/components/HomeCommuteRow';
import { DirectionTotals } from './DirectionTotals';

const SHORTCUTS: { route: 'Events' | 'Cameras' | 'More'; icon: IconName }[] = [
  { route: 'Events', icon: 'alert-outline' },
  { route: 'Cameras', icon: CAMERA_ICON },
  { route: 'More', icon: 'dots-grid' },
];

function DrivingDisplayButton({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnRoad = useTracking(tracking => tracking.position !== null);
  const reason = useLocationLimitation() ? 'needsLocation' : 'offRoad';
  return (
    <Button
      icon="steering"
      label={t('map.driving.label')}
      caption={isOnRoad ? undefined : t(`map.driving.${reason}`)}
      disabled={!isOnRoad}
      onPress={() => navigation.navigate('Driving')}
      style={isCompact && styles.compactButton}
    />
  );
}

export function HomePanel({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        { paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <DirectionTotals isCompact={isCompact} />
      <HomeCommuteRow />
      <DrivingDisplayButton isCompact={isCompact} />
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ route, icon }) => (
          <Touchable
            key={route}
            onPress={() => navigation.navigate(route)}
            style={[styles.shortcut, isCompact && styles.compactShortcut]}
          >
            <Icon name={icon} size={isCompact ? 20 : 24} color={colors.accent} />
            <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`map.shortcut.${route}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 10,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: withOpacity(colors.accent, 0.5),
    backgroundColor: colors.background,
    boxShadow: `0 -4px 18px ${withOpacity(colors.accent, 0.12)}`,
  },
  compactPanel: { gap: 6, paddingTop: spacing.sm },
  compactButton: { minHeight: 50 },
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactShortcut: { minHeight: MIN_TOUCH_TARGET_DP, gap: 0 },
});
