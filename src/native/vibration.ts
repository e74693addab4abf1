import { Vibration } from 'react-native';

import type { VibrationService } from '../shared/services';

/** iOS ignores this and vibrates for a fixed time. */
const VIBRATION_DURATION_MS = 600;

export const vibration: VibrationService = {
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
};
