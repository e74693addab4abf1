import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../../shared/components/EmptyState';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { PHASE_APPEARANCES } from '../constants';
import { useAnnouncedPhaseText } from '../hooks/useAnnouncedPhaseText';

/** In a shorter window, the large icon would push the position out of view. */
const MIN_TALL_WINDOW_HEIGHT_DP = 820;

export function FailureSummary(): ReactElement {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT_DP;
  const { icon, color } = PHASE_APPEARANCES.failed;
  const { title, message } = useAnnouncedPhaseText('failed');

  if (isTall) {
    return (
      <View style={styles.centered}>
        <EmptyState icon={icon} color={color} title={title} message={message} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <IconCircle name={icon} color={color} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color={colors.textSecondary}>{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the empty state's top padding, so that the position card starts above the footer.
  centered: { flexGrow: 1, marginTop: -spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
});
