import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HudNumber, HudText } from '../../../shared/components/HudText';
import { colors, getGlow, radii, spacing } from '../../../shared/constants/theme';

interface SpeedRingProps {
  /** Null when the speed is unknown. */
  speedKmh: number | null;
  isOverLimit: boolean;
  size: number;
}

export function SpeedRing({ speedKmh, isOverLimit, size }: SpeedRingProps): ReactElement {
  const { t } = useTranslation();
  const color = isOverLimit ? colors.error : colors.accent;
  return (
    <View
      accessible
      style={[
        styles.ring,
        { width: size, height: size, borderWidth: size * 0.055, borderColor: color },
        getGlow(color),
      ]}
    >
      <HudNumber value={speedKmh === null ? '–' : String(speedKmh)} size={size * 0.43} />
      <HudText
        size={size * 0.155}
        weight="regular"
        color={colors.textSecondary}
        style={styles.unit}
      >
        {t('driving.speedUnit')}
      </HudText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  unit: { marginTop: -spacing.xs },
});
