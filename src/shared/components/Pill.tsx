import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  color: string;
  icon?: IconName;
  /** Solid instead of tinted, for use over an image. */
  isSolid?: boolean;
}

export function Pill({ label, color, icon, isSolid = false }: PillProps): ReactElement {
  const textColor = isSolid ? colors.onAccent : color;
  return (
    <View style={[styles.pill, { backgroundColor: isSolid ? color : getTint(color) }]}>
      {icon && <Icon name={icon} size={15} color={textColor} />}
      <Text variant="captionStrong" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
