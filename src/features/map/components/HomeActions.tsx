import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTracking } from '../../../hooks/useAppStore';
import { useLocationLimitation } from '../../../hooks/usePermissions';
import { Button } from '../../../shared/components/Button';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { MAX_NARROW_FONT_SCALE, Text } from '../../../shared/components/Text';
import { showToast } from '../../../shared/components/Toast';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../shared/constants/theme';
import { CAMERA_ICON } from '../../../shared/constants/trafficAppearance';

const DRIVING_ICON: IconName = 'steering';
const SHORTCUTS: { route: 'Events' | 'Cameras' | 'More'; icon: IconName }[] = [
  { route: 'Events', icon: 'alert-outline' },
  { route: 'Cameras', icon: CAMERA_ICON },
  { route: 'More', icon: 'dots-grid' },
];

interface TileContentProps {
  icon: IconName;
  label: string;
  isCompact: boolean;
  isDisabled?: boolean;
}

function TileContent({
  icon,
  label,
  isCompact,
  isDisabled = false,
}: TileContentProps): ReactElement {
  return (
    <View style={[styles.tile, isCompact && styles.compactTile]}>
      <Icon
        name={icon}
        size={isCompact ? 20 : 24}
        color={isDisabled ? colors.textMuted : colors.accent}
      />
      <Text
        variant="captionStrong"
        color={isDisabled ? colors.textMuted : colors.text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

/** A screen reader finds the reason in its label. A press on it shows the reason in a toast. */
function DisabledDrivingTile({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const reason = t(useLocationLimitation() ? 'map.driving.needsLocation' : 'map.driving.offRoad');
  const explanation = `${t('map.driving.label')}. ${reason}`;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => showToast(explanation, DRIVING_ICON)}
      style={styles.column}
    >
      <View accessible role="button" aria-disabled aria-label={explanation}>
        <TileContent
          icon={DRIVING_ICON}
          label={t('map.driving.short')}
          isCompact={isCompact}
          isDisabled
        />
      </View>
    </Pressable>
  );
}

/** The driving display is a small disabled tile, which becomes a full-width button on the road. */
export function HomeActions({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnRoad = useTracking(tracking => tracking.position !== null);

  return (
    <>
      {isOnRoad && (
        <Button
          icon={DRIVING_ICON}
          label={t('map.driving.label')}
          onPress={() => navigation.navigate('Driving')}
          style={isCompact && styles.compactButton}
        />
      )}
      <View style={styles.tiles}>
        {!isOnRoad && <DisabledDrivingTile isCompact={isCompact} />}
        {SHORTCUTS.map(({ route, icon }) => (
          <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.column}>
            <TileContent icon={icon} label={t(`map.shortcut.${route}`)} isCompact={isCompact} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compactButton: { minHeight: MIN_TOUCH_TARGET_DP },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  // The tiles are equal unless a label needs more than `minWidth`.
  column: { flexGrow: 1, flexShrink: 1, minWidth: 64 },
  tile: {
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  compactTile: { minHeight: MIN_TOUCH_TARGET_DP, gap: 0 },
});
