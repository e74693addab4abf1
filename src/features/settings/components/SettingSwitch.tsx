import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useSettings } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { ListRow } from '../../../shared/components/ListRow';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MOTION_DURATION_MS, radii, spacing } from '../../../shared/constants/theme';

const THUMB_TRAVEL_DP = 20;

function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SettingSwitchProps {
  name:
    | 'soundOn'
    | 'spokenAlerts'
    | 'mobileAlerts'
    | 'hazardAlerts'
    | 'backgroundAlerts'
    | 'automaticStart'
    | 'dataSaver';
}

/** A row that toggles one setting. The whole row is the touch target. */
export function SettingSwitch({ name }: SettingSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { changeSetting } = useRuntime().settings;
  const isOn = useSettings(settings => settings[name]);

  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => changeSetting(name, !isOn)}>
      <ListRow
        title={t(`settings.${name}.title`)}
        subtitle={t(`settings.${name}.subtitle`)}
        accessory={<Toggle isOn={isOn} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.white },
});
