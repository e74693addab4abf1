import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { StaticData } from '../../../../shared/api/types';
import { IconButton } from '../../../../shared/components/IconButton';
import { Text } from '../../../../shared/components/Text';
import { colors, spacing } from '../../../../shared/constants/theme';

export const DETAIL_ICON_SIZE_DP = 52;

/** What the content of every detail sheet receives. */
export interface SheetContentProps {
  staticData: StaticData;
  onClose: () => void;
}

interface DetailHeaderProps {
  icon: ReactElement;
  title: string;
  subtitle: string;
  onClose: () => void;
}

export function DetailHeader({ icon, title, subtitle, onClose }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}, ${subtitle}`);
  }, [title, subtitle]);

  return (
    <View style={styles.header}>
      {icon}
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        color={colors.textMuted}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  title: { marginRight: spacing.xxl },
  close: {
    position: 'absolute',
    top: 0,
    right: -spacing.md,
    justifyContent: 'flex-start',
    paddingTop: spacing.xs,
  },
});
