/** A drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON_NAME = 'ic_notification';

/** LocationService.kt starts the foreground service with this headless task. */
export const WAKE_UP_TASK_NAME = 'GeofenceWakeUp';
