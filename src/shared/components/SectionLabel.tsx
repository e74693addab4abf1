import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color={colors.textMuted} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
