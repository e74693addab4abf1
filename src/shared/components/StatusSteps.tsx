import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { Text } from './Text';

interface StatusStepsProps {
  labels: string[];
  currentIndex: number;
  color: string;
}

/** A bar for each step of a process, filled up to the current one. */
export function StatusSteps({ labels, currentIndex, color }: StatusStepsProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={labels[currentIndex]}
      aria-valuemin={0}
      aria-valuemax={labels.length}
      aria-valuenow={currentIndex + 1}
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <View key={label} aria-hidden style={styles.step}>
          <View style={[styles.bar, index <= currentIndex && { backgroundColor: color }]} />
          <Text
            variant="footnote"
            color={index === currentIndex ? colors.text : colors.textMuted}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 5, borderRadius: radii.round, backgroundColor: colors.border },
});
