import type { ReactElement } from 'react';

import { useAlerts } from '../../../hooks/useAppStore';
import { CheckpointAlertCard } from './CheckpointAlertCard';
import { HazardAlertCard } from './HazardAlertCard';

export function useHasAlert(): boolean {
  return useAlerts(alerts => alerts.checkpointAlert !== null || alerts.hazardAlert !== null);
}

/** One card at a time, so that it reads in one glance: whichever alert the driver reaches first. */
export function AlertCard(): ReactElement | null {
  const checkpointAlert = useAlerts(alerts => alerts.checkpointAlert);
  const hazardAlert = useAlerts(alerts => alerts.hazardAlert);

  if (hazardAlert && (!checkpointAlert || hazardAlert.distanceM < checkpointAlert.distanceM)) {
    return <HazardAlertCard alert={hazardAlert} />;
  }
  return checkpointAlert && <CheckpointAlertCard alert={checkpointAlert} />;
}
