import { StyleSheet } from 'react-native';

import { colors, radii, withOpacity } from '../../../shared/constants/theme';

export const commuteStyles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.45),
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
