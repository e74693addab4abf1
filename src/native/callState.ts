import type { CallStateService } from '../shared/services';
import NativeCallState from './specs/NativeCallState';

export const callState: CallStateService = {
  isCallActive: () => NativeCallState.isCallActive(),
};
