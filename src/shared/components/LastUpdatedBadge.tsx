import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { useFormatter } from '../hooks/useFormatter';
import { useNowMs } from '../hooks/useNowMs';
import { Icon } from './Icon';
import { Text } from './Text';

export function LastUpdatedBadge({ updatedAtMs }: { updatedAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const nowMs = useNowMs();
  return (
    <View style={styles.badge}>
      <Icon name="cloud-off-outline" size={15} color={colors.textSecondary} />
      <Text variant="captionStrong" color={colors.textSecondary} style={styles.label}>
        {t('common.lastUpdated', { time: formatDateTime(updatedAtMs, nowMs) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  label: { flexShrink: 1 },
});
