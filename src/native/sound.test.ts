import type { SoundService } from '../shared/services';

type PrepareCallback = (error: object | null, properties?: object) => void;
type PlayCallback = (isSuccess: boolean) => void;

const OPTIONS = { volume: 0.8, isCallActive: false };
const PLAYBACK_TIMEOUT_MS = 4_000;

function createNativeModule() {
  return {
    prepare: jest.fn((_file: string, _key: number, _options: object, callback: PrepareCallback) => {
      void Promise.resolve().then(() => callback(null, { duration: 1 }));
    }),
    play: jest.fn((_key: number, callback: PlayCallback) => callback(true)),
    getDirectories: () => ({ MainBundlePath: '/Corsia.app' }),
    getSystemVolume: jest.fn((callback: (volume: number) => void) => callback(0.5)),
    setVolume: jest.fn(),
    setCategory: jest.fn(),
    setActive: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

let nativeModule: ReturnType<typeof createNativeModule>;
let sound: SoundService;
let hasFocus: boolean;

/** The library's own JavaScript runs. It reads the platform on import, so it is reloaded. */
function loadAdapter(platform: 'android' | 'ios'): void {
  jest.resetModules();
  jest.useFakeTimers();
  const { NativeModules, Platform } =
    jest.requireActual<typeof import('react-native')>('react-native');
  jest.replaceProperty(Platform, 'OS', platform);
  nativeModule = createNativeModule();
  NativeModules.RNSound = nativeModule;
  hasFocus = true;
  const { createSoundService } = jest.requireActual<typeof import('./sound')>('./sound');
  sound = createSoundService({ runWhileActive: play => play(hasFocus) });
}

describe.each([
  ['android', 'hazard_alert'],
  ['ios', '/Corsia.app/hazard_alert.wav'],
] as const)('on %s', (platform, expectedFile) => {
  beforeEach(() => loadAdapter(platform));

  it('loads the bundled file of the tone', async () => {
    await sound.playTone('hazard', OPTIONS);

    expect(nativeModule.prepare.mock.lastCall?.[0]).toBe(expectedFile);
  });

  it('passes the volume to the loaded player', async () => {
    await sound.playTone('hazard', { ...OPTIONS, volume: 0.3 });

    expect(nativeModule.setVolume.mock.lastCall).toContain(0.3);
  });

  it('releases the player after the tone', async () => {
    await sound.playTone('hazard', OPTIONS);

    expect(nativeModule.release).toHaveBeenCalledTimes(1);
  });

  it('rejects when the tone fails to load', async () => {
    nativeModule.prepare.mockImplementation((_file, _key, _options, callback) =>
      callback({ code: -1, message: 'resource not found' }),
    );

    await expect(sound.playTone('hazard', OPTIONS)).rejects.toThrow('resource not found');
  });

  it('rejects when playback fails', async () => {
    nativeModule.play.mockImplementation((_key, callback) => callback(false));

    await expect(sound.playTone('hazard', OPTIONS)).rejects.toThrow('Cannot play');
  });

  it('rejects at a media volume of 0', async () => {
    nativeModule.getSystemVolume.mockImplementation(callback => callback(0));

    await expect(sound.playTone('hazard', OPTIONS)).rejects.toThrow('media volume is 0');
  });

  it('rejects without audio focus', async () => {
    hasFocus = false;

    await expect(sound.playTone('hazard', OPTIONS)).rejects.toThrow('focus was refused');
  });

  it('plays during a call, which holds the focus and has its own volume', async () => {
    hasFocus = false;
    nativeModule.getSystemVolume.mockImplementation(callback => callback(0));

    await sound.playTone('hazard', { ...OPTIONS, isCallActive: true });

    expect(nativeModule.play).toHaveBeenCalledTimes(1);
  });

  it('rejects and releases the player when playback never ends', async () => {
    nativeModule.play.mockImplementation();

    await Promise.all([
      expect(sound.playTone('hazard', OPTIONS)).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(PLAYBACK_TIMEOUT_MS),
    ]);

    expect(nativeModule.release).toHaveBeenCalledTimes(1);
  });
});

describe('the Android stream', () => {
  beforeEach(() => loadAdapter('android'));

  it('is the media stream, mixed with music', async () => {
    await sound.playTone('checkpoint', OPTIONS);

    expect(nativeModule.setCategory).toHaveBeenCalledWith('Playback', true);
  });

  it('is the voice stream during a call', async () => {
    await sound.playTone('checkpoint', { ...OPTIONS, isCallActive: true });

    expect(nativeModule.setCategory).toHaveBeenCalledWith('Voice', true);
  });
});

describe('the iOS audio session', () => {
  beforeEach(() => loadAdapter('ios'));

  it('keeps the category that the app set at launch', async () => {
    await sound.playTone('checkpoint', { ...OPTIONS, isCallActive: true });

    expect(nativeModule.setCategory).not.toHaveBeenCalled();
  });
});
