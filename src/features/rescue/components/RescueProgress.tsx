import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { useStatusFreshness } from '../../../hooks/useStatusFreshness';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Screen, screenContentStyle } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { StatusSteps } from '../../../shared/components/StatusSteps';
import type { StoredRescue } from '../../../store/rescueStore';
import { PHASE_APPEARANCES } from '../constants';
import { useRescuePhase } from '../hooks/useRescuePhase';
import { EmergencyCallButton } from './EmergencyCallButton';
import { PhaseSummary } from './PhaseSummary';
import { PositionCard } from './PositionCard';
import { SafetyAdvice } from './SafetyAdvice';

const STEPS = ['sent', 'acknowledged', 'dispatched', 'closed'] as const;

interface RescueProgressProps {
  request: StoredRescue;
  correctionNotice: ReactNode;
  onCorrectPosition: () => void;
}

/** A request from its sending to its closure. */
export function RescueProgress({
  request,
  correctionNotice,
  onCorrectPosition,
}: RescueProgressProps): ReactElement {
  const { t } = useTranslation();
  const freshness = useStatusFreshness();
  const { submissions } = useRuntime();
  const phase = useRescuePhase(request);
  const { color } = PHASE_APPEARANCES[phase];
  const { position, direction } = request.details;

  // It comes first when the driver is advised to call, and so has to read it out.
  const positionSection = (
    <>
      <SectionLabel>
        {phase === 'overdue' ? t('rescue.position.readOut') : t('rescue.position.label')}
      </SectionLabel>
      <PositionCard position={position} direction={direction} onCorrect={onCorrectPosition} />
    </>
  );

  const footer = (
    <>
      {phase === 'closed' && (
        <Button icon="plus" label={t('rescue.newRequest')} onPress={submissions.dismissRescue} />
      )}
      <EmergencyCallButton isUrgent={phase === 'overdue'} />
    </>
  );

  return (
    <Screen
      title={t('rescue.title')}
      status={phase === 'sending' ? undefined : freshness}
      footer={footer}
    >
      <ScrollView contentContainerStyle={screenContentStyle}>
        <PhaseSummary phase={phase} />
        <Card>
          {phase === 'sending' ? (
            <ActivityIndicator size="large" color={color} aria-label={t('common.loading')} />
          ) : (
            <StatusSteps
              labels={STEPS.map(step => t(`rescue.steps.${step}`))}
              currentIndex={STEPS.findIndex(step => step === request.status)}
              color={color}
            />
          )}
        </Card>
        {phase !== 'sending' && phase !== 'closed' && correctionNotice}
        {phase === 'overdue' && positionSection}
        {phase !== 'closed' && <SafetyAdvice />}
        {phase !== 'closed' && phase !== 'overdue' && positionSection}
      </ScrollView>
    </Screen>
  );
}
