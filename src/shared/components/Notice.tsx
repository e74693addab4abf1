import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, MIN_TOUCH_TARGET_DP, radii, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted box that explains a problem, and offers the action that solves it. */
export function Notice({
  message,
  icon = 'alert',
  color = colors.warning,
  action,
}: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <Text variant="note">{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="noteStrong" color={colors.accent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.field },
  content: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
