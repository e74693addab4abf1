import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withOpacity } from '../constants/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: string;
  /** The action that the driver can take next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  color = colors.accent,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { backgroundColor: withOpacity(color, 0.06) }]}>
        <IconCircle name={icon} color={color} size={96} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.textSecondary} style={styles.text}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  halo: { padding: spacing.lg, marginBottom: spacing.xs, borderRadius: radii.round },
  text: { textAlign: 'center' },
  action: { minWidth: 200, marginTop: spacing.lg },
});
