import { StyleSheet } from 'react-native';

import { colors, spacing, withOpacity } from '../../../shared/constants/theme';

export const bannerStyles = StyleSheet.create({
  /** A capsule that floats over the map. */
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: withOpacity(colors.background, 0.96),
    boxShadow: `0 4px 14px ${withOpacity(colors.black, 0.35)}`,
  },
  texts: { flex: 1 },
});
