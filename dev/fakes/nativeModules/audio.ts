import { createModuleEvent, EVENT_EMITTER_METHODS, type Host } from './system';

const TONE_DURATION_MS = 2_000;
const PHRASE_DURATION_MS = 3_000;

interface Playback {
  /** A tone's file, or a phrase. */
  name: string;
  hasLoweredMusic: boolean;
  hasEnded: boolean;
}

/** The tone player, the speech engine, and the audio focus or session that they share. */
export function createAudioModules({ system, schedule }: Host) {
  const playbacks: Playback[] = [];
  const cancellations = new Set<() => void>();
  const fileNames = new Map<number, string>();
  const finishEvent = createModuleEvent<{ id: string }>();
  let isSessionActive = false;
  let isSpeechDucking = false;

  /** iOS stops whatever plays, and calls no completion handler. */
  function setSessionActive(isActive: boolean): void {
    isSessionActive = isActive;
    if (!isActive && system.platform === 'ios') {
      cancellations.forEach(cancelPlayback => cancelPlayback());
    }
  }

  function startPlayback(name: string, durationMs: number, onEnd: () => void): void {
    const playback = { name, hasLoweredMusic: isSessionActive, hasEnded: false };
    playbacks.push(playback);
    cancellations.add(
      schedule(() => {
        playback.hasEnded = true;
        onEnd();
      }, durationMs),
    );
  }

  const RNSound = {
    ...EVENT_EMITTER_METHODS,
    getDirectories: () => ({ MainBundlePath: '/Corsia.app' }),
    prepare: (fileName: string, key: number, _options: object, onLoad: (error: null) => void) => {
      fileNames.set(key, fileName);
      schedule(() => onLoad(null));
    },
    // A tone succeeds at any media volume.
    play: (key: number, onEnd: (isSuccess: boolean) => void) =>
      startPlayback(fileNames.get(key) ?? '', TONE_DURATION_MS, () => onEnd(true)),
    getSystemVolume: (callback: (volume: number) => void) => callback(system.mediaVolume),
    setActive: setSessionActive,
    setCategory: () => undefined,
    setVolume: () => undefined,
    release: (key: number) => fileNames.delete(key),
  };

  const RNSpeech = {
    getConstants: () => ({}),
    getAvailableVoices: (language: string) => Promise.resolve([{ language }]),
    configure: (options: { ducking: boolean }) => {
      isSpeechDucking = options.ducking;
    },
    speak: (text: string) => {
      const id = String(playbacks.length);
      startPlayback(text, PHRASE_DURATION_MS, () => {
        if (isSpeechDucking) {
          setSessionActive(false);
        }
        finishEvent.emit({ id });
      });
      return Promise.resolve(id);
    },
    stop: () => Promise.resolve(),
    onFinish: finishEvent.subscribe,
    onStopped: createModuleEvent().subscribe,
    onError: createModuleEvent().subscribe,
  };

  const AudioAndroid = {
    getMode: () => Promise.resolve(system.audioMode),
    // A call keeps the focus.
    requestFocus: () => {
      setSessionActive(system.audioMode === 0);
      return Promise.resolve(isSessionActive);
    },
    abandonFocus: () => setSessionActive(false),
  };
  const CallStateIOS = { isCallActive: () => Promise.resolve(system.audioMode !== 0) };

  return {
    playbacks,
    isMusicLowered: () => isSessionActive,
    modules: {
      RNSound,
      RNSpeech,
      ...(system.platform === 'android' ? { AudioAndroid } : { CallStateIOS }),
    },
  };
}
