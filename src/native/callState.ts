import type { CallStateService } from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import NativeAudioAndroid from './specs/NativeAudioAndroid';
import NativeCallStateIOS from './specs/NativeCallStateIOS';

/** An alert waits for the call state. */
const CALL_STATE_TIMEOUT_MS = 500;
/** Every other mode of `AudioManager` is a ringing, screened, cellular or VoIP call. */
const AUDIO_MODE_NORMAL = 0;

/** Android's audio mode reveals calls without the READ_PHONE_STATE permission. */
async function readCallState(): Promise<boolean> {
  if (NativeAudioAndroid) {
    return (await NativeAudioAndroid.getMode()) !== AUDIO_MODE_NORMAL;
  }
  return (await NativeCallStateIOS?.isCallActive()) ?? false;
}

export const callState: CallStateService = {
  isCallActive: () => rejectAfterTimeout(readCallState(), CALL_STATE_TIMEOUT_MS, 'Call state'),
};
