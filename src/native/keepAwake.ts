import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { KeepAwakeService } from '../shared/services';

export const keepAwake: KeepAwakeService = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
