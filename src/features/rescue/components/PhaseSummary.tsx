import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../../shared/components/EmptyState';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { EMERGENCY_NUMBER, MIN_TALL_WINDOW_HEIGHT_DP, PHASE_APPEARANCES } from '../constants';
import type { RescuePhase } from '../hooks/useRescuePhase';

/** Says where the request stands. It is compact on a short screen, to keep the position in view. */
export function PhaseSummary({ phase }: { phase: RescuePhase }): ReactElement {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT_DP;
  const { icon, color } = PHASE_APPEARANCES[phase];
  const title = t(`rescue.status.${phase}.title`);
  const message = t(`rescue.status.${phase}.message`, { number: EMERGENCY_NUMBER });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  if (isTall || phase === 'closed') {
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
