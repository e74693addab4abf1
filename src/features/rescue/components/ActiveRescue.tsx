import { type ReactElement, useState } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { hasRescueEnded, type RescueDetails, type StoredRescue } from '../../../store/rescueStore';
import { EndedRescue } from './EndedRescue';
import { FailedRescue } from './FailedRescue';
import { PositionPicker, type PositionSelection } from './PositionPicker';
import { RescueForm } from './RescueForm';
import { RescueProgress } from './RescueProgress';

/** Shows an existing request, and the steps that correct it. */
export function ActiveRescue({ request }: { request: StoredRescue }): ReactElement {
  const { submissions } = useRuntime();
  const [step, setStep] = useState<'status' | 'position' | 'form'>('status');
  const showStatus = (): void => setStep('status');

  function sendDetails(details: RescueDetails): void {
    showStatus();
    void submissions.sendRescue(details);
  }

  function correctPosition(selection: PositionSelection): void {
    showStatus();
    submissions.correctRescue({ ...request.details, ...selection });
  }

  if (hasRescueEnded(request)) {
    return <EndedRescue request={request} />;
  }
  if (step === 'form') {
    return <RescueForm editing={{ request, onCancel: showStatus }} onSubmit={sendDetails} />;
  }
  if (step === 'position') {
    return (
      <PositionPicker
        initialDirection={request.details.direction}
        onSelect={correctPosition}
        onCancel={showStatus}
      />
    );
  }
  const props = {
    request,
    onCorrectPosition: () => setStep('position'),
    onEdit: () => setStep('form'),
  };
  return request.status === 'failed' ? <FailedRescue {...props} /> : <RescueProgress {...props} />;
}
