import { Platform } from 'react-native';

import type { Tone } from '../shared/services';

/** The name of a file of src/assets/sounds in the app. Android resources have no extension. */
export function getToneResourceName(tone: Tone): string {
  return Platform.OS === 'ios' ? `${tone}_alert.wav` : `${tone}_alert`;
}
