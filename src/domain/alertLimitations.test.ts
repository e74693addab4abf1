import { DENIED_PERMISSIONS, GRANTED_PERMISSIONS } from '../../dev/fakes/location';
import { type AlertConditions, getAlertLimitations } from './alertLimitations';

const NO_LIMITATIONS: AlertConditions = {
  permissions: GRANTED_PERMISSIONS,
  isLocationSwitchedOff: false,
  hasBackgroundServiceFailed: false,
  hasAutomaticStartFailed: false,
  isBatterySaverOn: false,
  isBackgroundRestricted: false,
  hasRoadData: true,
  backgroundAlerts: true,
};

const ALL_LIMITATIONS: AlertConditions = {
  permissions: DENIED_PERMISSIONS,
  isLocationSwitchedOff: true,
  hasBackgroundServiceFailed: true,
  hasAutomaticStartFailed: true,
  isBatterySaverOn: true,
  isBackgroundRestricted: true,
  hasRoadData: false,
  backgroundAlerts: true,
};

it('lists nothing when alerts can work', () => {
  expect(getAlertLimitations(NO_LIMITATIONS)).toEqual([]);
});

it('lists the most serious limitation first', () => {
  expect(getAlertLimitations(ALL_LIMITATIONS)).toEqual([
    'location_denied',
    'location_switched_off',
    'no_road_data',
    'background_location_denied',
    'background_restricted',
    'battery_saver_on',
    'notifications_denied',
    'background_service_failed',
    'automatic_start_failed',
  ]);
});

it('omits background limitations while background alerts are off', () => {
  const limitations = getAlertLimitations({ ...ALL_LIMITATIONS, backgroundAlerts: false });

  expect(limitations).toEqual(['location_denied', 'location_switched_off', 'no_road_data']);
});

it.each([
  ['blocked', 'location_denied'],
  ['approximate', 'location_approximate'],
] as const)('reports %s location as %s', (location, expected) => {
  const permissions = { ...GRANTED_PERMISSIONS, location };

  expect(getAlertLimitations({ ...NO_LIMITATIONS, permissions })).toEqual([expected]);
});
