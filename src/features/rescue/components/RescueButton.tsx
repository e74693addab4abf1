import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, getGlow, radii, spacing, withOpacity } from '../../../shared/constants/theme';

const CIRCLE_SIZE_DP = 176;

export const RESCUE_BUTTON_HEIGHTS_DP = { round: CIRCLE_SIZE_DP + 2 * spacing.md, bar: 56 };

interface RescueButtonProps {
  shape: keyof typeof RESCUE_BUTTON_HEIGHTS_DP;
  onPress: () => void;
}

export function RescueButton({ shape, onPress }: RescueButtonProps): ReactElement {
  const { t } = useTranslation();
  const isRound = shape === 'round';

  const button = (
    <Touchable onPress={onPress} style={[styles.button, styles[shape]]}>
      <Icon name="lifebuoy" size={isRound ? 56 : 32} color={colors.white} />
      <Text variant="subtitle" color={colors.white} style={styles.label}>
        {t('rescue.title')}
      </Text>
    </Touchable>
  );
  return isRound ? <View style={styles.halo}>{button}</View> : button;
}

const styles = StyleSheet.create({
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
  round: { width: CIRCLE_SIZE_DP, height: CIRCLE_SIZE_DP, borderRadius: radii.round },
  bar: { height: RESCUE_BUTTON_HEIGHTS_DP.bar, flexDirection: 'row', borderRadius: radii.card },
  label: { flexShrink: 1, textAlign: 'center' },
});
