import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { NumberText } from '../../../../shared/components/NumberText';
import { Text } from '../../../../shared/components/Text';
import { colors, numberSizes, radii, spacing } from '../../../../shared/constants/theme';

interface SceneCardProps {
  leading: ReactNode;
  title: string;
  value: string;
  trailing: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The card that floats over the map. As part of a picture, it ignores the font scale. */
export function SceneCard({
  leading,
  title,
  value,
  trailing,
  style,
}: SceneCardProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={colors.white} numberOfLines={1} allowFontScaling={false}>
          {title}
        </Text>
        <NumberText
          value={value}
          size={numberSizes.xxl}
          color={colors.white}
          allowFontScaling={false}
        />
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 24,
    left: 40,
    right: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
  },
  texts: { flex: 1 },
});
