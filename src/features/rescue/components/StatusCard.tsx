import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/IconCircle';
import { StatusSteps } from '../../../shared/components/StatusSteps';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { hasRescueEnded, isRescueConfirmed, type StoredRescue } from '../../../store/rescueStore';
import { PHASE_APPEARANCES } from '../constants';
import { useAnnouncedPhaseText } from '../hooks/useAnnouncedPhaseText';
import type { RescuePhase } from '../hooks/useRescuePhase';
import { useRescueReference } from '../hooks/useRescueReference';

const STEPS = ['sent', 'acknowledged', 'dispatched', 'closed'] as const;

/** In these phases the steps show the progress, and the title needs no explanation. */
const PROGRESS_PHASES: RescuePhase[] = ['sent', 'acknowledged', 'dispatched'];

interface StatusCardProps {
  request: StoredRescue;
  phase: RescuePhase;
}

export function StatusCard({ request, phase }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, message } = useAnnouncedPhaseText(phase);
  const reference = useRescueReference(request);
  const { icon, color } = PHASE_APPEARANCES[phase];
  const stepIndex = STEPS.findIndex(step => step === request.status);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconCircle name={icon} color={color} size={56} />
        <View style={styles.texts}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          {isRescueConfirmed(request) && (
            <Text variant="caption" color={colors.textSecondary}>
              {reference}
            </Text>
          )}
        </View>
        {phase === 'sending' && (
          <ActivityIndicator color={color} aria-label={t('common.loading')} />
        )}
      </View>
      {!PROGRESS_PHASES.includes(phase) && <Text variant="note">{message}</Text>}
      {stepIndex >= 0 && !hasRescueEnded(request) && (
        <StatusSteps
          labels={STEPS.map(step => t(`rescue.steps.${step}`))}
          currentIndex={stepIndex}
          color={color}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
