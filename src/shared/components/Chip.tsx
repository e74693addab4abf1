import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, MIN_TOUCH_TARGET_DP, radii, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a set. Its parent has the role `radiogroup`. */
export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactElement {
  const color = isSelected ? colors.accent : colors.textSecondary;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="noteStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
});
