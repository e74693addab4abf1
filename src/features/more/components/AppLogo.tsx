import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, getGlow, radii, spacing, withOpacity } from '../../../shared/constants/theme';

const SIZE_DP = 88;

// The paths of src/assets/icon.svg.
const LANE_EDGES = [
  'M383 233 A27 27 0 0 1 435 246 L305 776 A52 52 0 0 1 205 751 Z',
  'M641 233 A27 27 0 0 0 589 246 L719 776 A52 52 0 0 0 819 751 Z',
];
const CENTRE_LINE = [
  'M497 232 A15 15 0 0 1 527 232 L530 306 A18 18 0 0 1 494 306 Z',
  'M491 398 A21 21 0 0 1 533 398 L537 508 A25 25 0 0 1 487 508 Z',
  'M483 624 A29 29 0 0 1 541 624 L547 780 A35 35 0 0 1 477 780 Z',
];

export function AppLogo(): ReactElement {
  return (
    <View aria-hidden style={styles.logo}>
      <Svg width={SIZE_DP} height={SIZE_DP} viewBox="0 0 1024 1024">
        <Path d={LANE_EDGES.join('')} fill={colors.accent} />
        <Path d={CENTRE_LINE.join('')} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.4),
    backgroundColor: colors.background,
    ...getGlow(colors.accent),
  },
});
