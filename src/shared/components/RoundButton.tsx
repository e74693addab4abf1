import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, getGlow, radii, withOpacity } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const ROUND_BUTTON_SIZE_DP = 52;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isBusy = false,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} color={colors.accent} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ROUND_BUTTON_SIZE_DP,
    height: ROUND_BUTTON_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.6),
    backgroundColor: colors.background,
    ...getGlow(colors.accent),
  },
});
