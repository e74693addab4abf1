import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { StaticData } from '../../../../shared/api/types';
import { Icon } from '../../../../shared/components/Icon';
import { Text } from '../../../../shared/components/Text';
import { Touchable } from '../../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/constants/theme';

export const DETAIL_ICON_SIZE_DP = 52;

/** What the content of every detail sheet receives. */
export interface DetailsProps {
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
      <Touchable aria-label={t('common.close')} onPress={onClose} style={styles.close}>
        <Icon name="close" size={22} color={colors.textMuted} />
      </Touchable>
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
    width: MIN_TOUCH_TARGET_DP,
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
});
