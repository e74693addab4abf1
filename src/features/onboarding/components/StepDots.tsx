import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../shared/constants/theme';
import type { PermissionName } from '../../../shared/services';
import { STEPS } from '../hooks/useOnboarding';

export function StepDots({ step }: { step: PermissionName }): ReactElement {
  const { t } = useTranslation();
  const label = t('onboarding.progress', { step: STEPS.indexOf(step) + 1, total: STEPS.length });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {STEPS.map(candidate => (
        <View key={candidate} style={[styles.dot, candidate === step && styles.activeDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: 6, height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  activeDot: { width: 26, backgroundColor: colors.accent },
});
