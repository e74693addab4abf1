import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconCircle name={icon} color={iconColor} size={40} />}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={colors.textMuted}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
