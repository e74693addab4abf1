import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, getGlow, radii, spacing, withOpacity } from '../../../shared/constants/theme';

interface RescueButtonProps {
  /** A bar for the footer, where a short screen has no room for the round button. */
  isCompact: boolean;
  onPress: () => void;
}

export function RescueButton({ isCompact, onPress }: RescueButtonProps): ReactElement {
  const { t } = useTranslation();
  const button = (
    <Touchable onPress={onPress} style={[styles.button, isCompact ? styles.bar : styles.circle]}>
      <Icon name="lifebuoy" size={isCompact ? 32 : 56} color={colors.white} />
      <Text variant="subtitle" color={colors.white} style={styles.label}>
        {t('rescue.title')}
      </Text>
    </Touchable>
  );
  if (isCompact) {
    return button;
  }
  return (
    <View style={styles.area}>
      <View style={styles.halo}>{button}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  halo: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: withOpacity(colors.danger, 0.22),
    ...getGlow(colors.danger),
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.danger,
  },
  circle: { width: 176, height: 176, borderRadius: radii.round },
  bar: { minHeight: 64, flexDirection: 'row', borderRadius: radii.card },
  label: { flexShrink: 1, textAlign: 'center' },
});
