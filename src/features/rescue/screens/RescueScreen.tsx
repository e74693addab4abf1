import type { ReactElement } from 'react';

import { useRescue } from '../../../hooks/useRescue';
import { useRuntime } from '../../../hooks/useRuntime';
import { ActiveRescue } from '../components/ActiveRescue';
import { RescueForm } from '../components/RescueForm';

export function RescueScreen(): ReactElement {
  const { submissions } = useRuntime();
  const request = useRescue(state => state.request);

  if (request && !request.isDismissed) {
    return <ActiveRescue request={request} />;
  }
  return <RescueForm onSubmit={details => void submissions.sendRescue(details)} />;
}
