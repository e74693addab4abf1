/** Something that prevents alerts, altogether or in the background. */
export type AlertLimitation =
  | 'location_denied'
  | 'location_approximate'
  | 'location_switched_off'
  | 'no_road_data'
  | 'background_location_denied'
  | 'background_restricted'
  | 'battery_saver_on'
  | 'notifications_denied'
  | 'background_service_failed'
  | 'automatic_start_failed';
