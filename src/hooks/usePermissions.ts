import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAlertLimitations } from '../domain/alertLimitations';
import type { AlertLimitation } from '../shared/types/alertLimitation';
import type { PermissionsState } from '../store/permissionsStore';
import { useAppStore, useSettings } from './useAppStore';
import { useStaticDataQuery } from './useRoadData';

const LOCATION_LIMITATIONS: AlertLimitation[] = [
  'location_denied',
  'location_approximate',
  'location_switched_off',
];

export function usePermissions<Value>(selector: (state: PermissionsState) => Value): Value {
  return useStore(useAppStore().permissions, selector);
}

/** Whatever prevents alerts now, most serious first. */
export function useAlertLimitations(): AlertLimitation[] {
  const permissionsState = usePermissions(state => state);
  const backgroundAlerts = useSettings(settings => settings.backgroundAlerts);
  const hasRoadData = Boolean(useStaticDataQuery().data?.segments.length);
  return useMemo(
    () => getAlertLimitations({ ...permissionsState, hasRoadData, backgroundAlerts }),
    [permissionsState, hasRoadData, backgroundAlerts],
  );
}

/** What keeps the app from knowing the driver's position, even in the foreground. */
export function useLocationLimitation(): AlertLimitation | undefined {
  return useAlertLimitations().find(limitation => LOCATION_LIMITATIONS.includes(limitation));
}
