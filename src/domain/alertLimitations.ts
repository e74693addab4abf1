import type { Permissions, PowerRestrictions } from '../shared/services';
import type { AlertLimitation } from '../shared/types/alertLimitation';

export interface AlertConditions extends PowerRestrictions {
  permissions: Permissions;
  isLocationSwitchedOff: boolean;
  hasBackgroundServiceFailed: boolean;
  hasAutomaticStartFailed: boolean;
  hasRoadData: boolean;
  backgroundAlerts: boolean;
}

/** Most serious first. What affects only the background counts while `backgroundAlerts` is on. */
export function getAlertLimitations(conditions: AlertConditions): AlertLimitation[] {
  const { location, backgroundLocation, notifications } = conditions.permissions;
  const { backgroundAlerts } = conditions;
  const checks: [AlertLimitation, boolean][] = [
    ['location_denied', location === 'denied' || location === 'blocked'],
    ['location_approximate', location === 'approximate'],
    ['location_switched_off', conditions.isLocationSwitchedOff],
    ['no_road_data', !conditions.hasRoadData],
    ['background_location_denied', backgroundAlerts && backgroundLocation !== 'granted'],
    ['background_restricted', backgroundAlerts && conditions.isBackgroundRestricted],
    ['battery_saver_on', backgroundAlerts && conditions.isBatterySaverOn],
    ['notifications_denied', backgroundAlerts && notifications !== 'granted'],
    ['background_service_failed', backgroundAlerts && conditions.hasBackgroundServiceFailed],
    ['automatic_start_failed', backgroundAlerts && conditions.hasAutomaticStartFailed],
  ];
  return checks.filter(([, applies]) => applies).map(([limitation]) => limitation);
}
