import type { AlertLimitation } from '../../../shared/types/alertLimitation';
import { useAlertLimitations } from '../../../store/hooks/usePermissions';

const LOCATION_LIMITATIONS: AlertLimitation[] = [
  'location_denied',
  'location_approximate',
  'location_switched_off',
];

/** What keeps the app from knowing the driver's position, even in the foreground. */
export function useLocationLimitation(): AlertLimitation | undefined {
  return useAlertLimitations().find(limitation => LOCATION_LIMITATIONS.includes(limitation));
}
