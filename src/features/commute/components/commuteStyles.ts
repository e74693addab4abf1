import { StyleSheet } from 'react-native';

import { colors, radii, spacing, withOpacity } from '../../../shared/constants/theme';

export const commuteStyles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.45),
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowButton: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
