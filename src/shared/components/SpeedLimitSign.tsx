import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';
import { NumberText } from './NumberText';

const BORDER_RATIO = 0.11;
const TWO_DIGIT_SIZE_RATIO = 0.44;
const THREE_DIGIT_SIZE_RATIO = 0.36;

interface SpeedLimitSignProps {
  limitKmh: number;
  size: number;
}

export function SpeedLimitSign({ limitKmh, size }: SpeedLimitSignProps): ReactElement {
  const { t } = useTranslation();
  const digits = String(limitKmh);
  const sizeRatio = digits.length > 2 ? THREE_DIGIT_SIZE_RATIO : TWO_DIGIT_SIZE_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.speedLimit', { limit: limitKmh })}
      style={[styles.rim, { width: size, height: size }]}
    >
      <View style={[styles.face, { borderWidth: size * BORDER_RATIO }]}>
        <NumberText
          value={digits}
          size={size * sizeRatio}
          color={colors.background}
          allowFontScaling={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { borderRadius: radii.round, borderWidth: 2, borderColor: colors.white },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderColor: colors.danger,
    backgroundColor: colors.white,
  },
});
