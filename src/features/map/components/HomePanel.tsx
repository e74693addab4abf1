import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRescue } from '../../../hooks/useRescue';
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
import { getOpenRescue } from '../../../store/rescueStore';
import { HomeCommuteRow } from '../../commute/components/HomeCommuteRow';
import { DirectionTotals } from './DirectionTotals';
import { DrivingDisplayButton } from './DrivingDisplayButton';

const SHORTCUTS: { route: 'Events' | 'Cameras' | 'More'; icon: IconName }[] = [
  { route: 'Events', icon: 'alert-outline' },
  { route: 'Cameras', icon: CAMERA_ICON },
  { route: 'More', icon: 'dots-grid' },
];

export function HomePanel({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A short screen cannot fit the rescue banner, the commute and the road together.
  const isCommuteHidden = useRescue(getOpenRescue) !== null && isCompact;
  return (
    <View
      style={[
        styles.panel,
        isCompact && styles.compactPanel,
        { paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <DirectionTotals isCompact={isCompact} />
      {!isCommuteHidden && <HomeCommuteRow />}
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
