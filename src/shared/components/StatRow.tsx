import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, numberSizes, radii, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { NumberText } from './NumberText';
import { MAX_NARROW_FONT_SCALE, Text } from './Text';

export interface Stat {
  icon: IconName;
  value: string;
  label: string;
}

interface StatRowProps {
  stats: Stat[];
  style?: StyleProp<ViewStyle>;
}

/** Two or three values side by side, each between its icon and its label. */
export function StatRow({ stats, style }: StatRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {stats.map(({ icon, value, label }) => (
        <View key={label} accessible style={[styles.stat, stats.length === 2 && styles.half]}>
          <Icon name={icon} size={22} color={colors.accent} />
          <NumberText
            value={value}
            size={numberSizes.sm}
            maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
          />
          <Text
            variant="caption"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stat: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xxs },
  // Three columns share the width by content instead, because a km range needs more than a third.
  half: { flexBasis: 0 },
  label: { textAlign: 'center' },
});
