import type { ReactElement } from 'react';

import { isWrongWayAlert } from '../../../domain/alerts/hazardAlerts';
import type { CheckpointAlert, HazardAlert } from '../../../domain/alerts/types';
import { useAlerts } from '../../../hooks/useAppStore';
import type { AlertCardLayout } from './alertCardContent';
import { CheckpointAlertCard } from './CheckpointAlertCard';
import { HazardAlertCard } from './HazardAlertCard';

export function useHasAlert(): boolean {
  return useAlerts(alerts => alerts.checkpointAlert !== null || alerts.hazardAlert !== null);
}

function isHazardMoreUrgent(hazard: HazardAlert, checkpoint: CheckpointAlert | null): boolean {
  return !checkpoint || isWrongWayAlert(hazard) || hazard.distanceM < checkpoint.distanceM;
}

/** One card at a time: a wrong-way driver, or else the alert that the driver reaches first. */
export function AlertCard({ layout }: { layout: AlertCardLayout }): ReactElement | null {
  const checkpointAlert = useAlerts(alerts => alerts.checkpointAlert);
  const hazardAlert = useAlerts(alerts => alerts.hazardAlert);

  if (hazardAlert && isHazardMoreUrgent(hazardAlert, checkpointAlert)) {
    return <HazardAlertCard key={hazardAlert.id} alert={hazardAlert} layout={layout} />;
  }
  if (!checkpointAlert) {
    return null;
  }
  const { id, limitKmh } = checkpointAlert.checkpoint;
  return <CheckpointAlertCard key={`${id}:${limitKmh}`} alert={checkpointAlert} layout={layout} />;
}
