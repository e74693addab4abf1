import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../hooks/useRuntime';
import { Notice } from '../../../shared/components/Notice';
import { colors } from '../../../shared/constants/theme';
import type { RescueDetails, StoredRescue } from '../../../store/rescueStore';
import { FailedRescue } from './FailedRescue';
import { PositionPicker, type PositionSelection } from './PositionPicker';
import { RescueForm } from './RescueForm';
import { RescueProgress } from './RescueProgress';

/** Shows an existing request, and the steps that correct it. */
export function ActiveRescue({ request }: { request: StoredRescue }): ReactElement {
  const { t } = useTranslation();
  const { submissions } = useRuntime();
  const [step, setStep] = useState<'status' | 'position' | 'form'>('status');
  const [isSending, setIsSending] = useState(false);
  const { details, status } = request;

  async function sendDetails(newDetails: RescueDetails): Promise<void> {
    setStep('status');
    setIsSending(true);
    await submissions.sendRescue(newDetails);
    setIsSending(false);
  }

  function correctPosition(selection: PositionSelection): void {
    const newDetails = { ...details, ...selection };
    if (status === 'failed') {
      // The driver may want only to read it out. "Try again" sends it.
      submissions.editFailedRescue(newDetails);
      setStep('status');
    } else {
      void sendDetails(newDetails);
    }
  }

  // After a closure, sending would silently start a new request.
  const visibleStep = status === 'closed' ? 'status' : step;
  if (visibleStep === 'form') {
    return (
      <RescueForm initialDetails={details} onConfirm={newDetails => void sendDetails(newDetails)} />
    );
  }
  if (visibleStep === 'position') {
    return (
      <PositionPicker
        initialDirection={details.direction}
        onSelect={correctPosition}
        onCancel={() => setStep('status')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <FailedRescue
        details={details}
        onCorrectPosition={() => setStep('position')}
        onEdit={() => setStep('form')}
      />
    );
  }

  const correctionNotice = isSending ? (
    <Notice icon="access-point" color={colors.accent} message={t('rescue.correction.sending')} />
  ) : (
    <Notice
      message={t('rescue.correction.failed')}
      action={{ label: t('common.retry'), onPress: () => void sendDetails(details) }}
    />
  );
  return (
    <RescueProgress
      request={request}
      correctionNotice={request.hasUnsentCorrection && correctionNotice}
      onCorrectPosition={() => setStep('position')}
    />
  );
}
