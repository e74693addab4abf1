import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getAlertLimitations } from '../../domain/alertLimitations';
import type { AlertLimitation } from '../../shared/types/alertLimitation';
import type { PermissionsState } from '../permissionsStore';
import { useAppStore, useSettings } from './useAppStore';
import { useStaticDataQuery } from './useRoadData';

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
