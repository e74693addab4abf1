/** A drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';
