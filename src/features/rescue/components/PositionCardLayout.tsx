import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';

interface PositionCardLayoutProps {
  icon: IconName;
  color: string;
  title: string;
  lines: string[];
  /** Drawn at the end of the title's line. */
  titleAccessory?: ReactNode;
  /** A row of buttons below the texts. */
  actions?: { label: string; onPress: () => void }[];
}

export function PositionCardLayout({
  icon,
  color,
  title,
  lines,
  titleAccessory,
  actions,
}: PositionCardLayoutProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle name={icon} color={color} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="subtitle" style={styles.texts}>
              {title}
            </Text>
            {titleAccessory}
          </View>
          {lines.map(line => (
            <Text key={line} variant="caption" color={colors.textSecondary}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.action}>
              <Text variant="noteStrong" color={colors.accent} style={styles.actionLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  actionLabel: { textAlign: 'center' },
});
