import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HudNumber, HudText } from '../../../shared/components/HudText';
import { colors, getGlow, radii, spacing } from '../../../shared/constants/theme';

const BORDER_RATIO = 0.055;
const SPEED_SIZE_RATIO = 0.43;
const UNIT_SIZE_RATIO = 0.155;

interface SpeedRingProps {
  /** Null when the speed is unknown. */
  speedKmh: number | null;
  isOverLimit: boolean;
  size: number;
}

export function SpeedRing({ speedKmh, isOverLimit, size }: SpeedRingProps): ReactElement {
  const { t } = useTranslation();
  const speedColor = isOverLimit ? colors.error : colors.accent;
  const color = speedKmh === null ? colors.textMuted : speedColor;
  return (
    <View
      accessible
      style={[
        styles.ring,
        { width: size, height: size, borderWidth: size * BORDER_RATIO, borderColor: color },
        getGlow(color),
      ]}
    >
      <HudNumber
        value={speedKmh === null ? '–' : String(speedKmh)}
        size={size * SPEED_SIZE_RATIO}
      />
      <HudText
        size={size * UNIT_SIZE_RATIO}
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
