import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, getGlow, radii, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCES = {
  primary: {
    color: colors.onAccent,
    style: { backgroundColor: colors.accent, ...getGlow(colors.accent) },
  },
  secondary: { color: colors.text, style: { backgroundColor: colors.surfaceRaised } },
  danger: { color: colors.white, style: { backgroundColor: colors.danger } },
  plain: { color: colors.textSecondary, style: {} },
};
const DISABLED_APPEARANCE = { color: colors.textMuted, style: { backgroundColor: colors.surface } };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** A second line, such as the reason why the button is disabled. */
  caption?: string;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  caption,
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const appearance = disabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, appearance.style, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={appearance.color} />}
      {!isBusy && icon && <Icon name={icon} color={appearance.color} />}
      <View style={styles.texts}>
        <Text variant="button" color={appearance.color}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={appearance.color}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  texts: { flexShrink: 1 },
});
