import type { Logger } from '../shared/services';

/** Writes to Logcat on Android and to the unified log on iOS. */
export const logger: Logger = {
  warn: (message, cause) => console.warn(message, cause),
};
