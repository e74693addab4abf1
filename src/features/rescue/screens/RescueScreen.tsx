import type { ReactElement } from 'react';

import { useRuntime } from '../../../runtime/useRuntime';
import { useRescue } from '../../../store/hooks/useRescue';
import { ActiveRescue } from '../components/ActiveRescue';
import { RescueForm } from '../components/RescueForm';

export function RescueScreen(): ReactElement {
  const { operator } = useRuntime();
  const request = useRescue(state => state.request);

  if (request && !request.isDismissed) {
    return <ActiveRescue request={request} />;
  }
  return <RescueForm onConfirm={details => void operator.sendRescue(details)} />;
}
