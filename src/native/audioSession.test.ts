import type { AudioSession } from './audioSession';

const IOS_DEACTIVATION_DELAY_MS = 300;

const mockSetActive = jest.fn();
jest.mock('react-native-sound', () => ({ setActive: mockSetActive }));

const androidModule = { requestFocus: jest.fn(), abandonFocus: jest.fn() };

function loadSession(platform: 'android' | 'ios'): AudioSession {
  jest.resetModules();
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.doMock('./specs/NativeAudioAndroid', () => (platform === 'android' ? androidModule : null));
  return jest.requireActual<typeof import('./audioSession')>('./audioSession').createAudioSession();
}

function playFor(session: AudioSession, durationMs: number): Promise<void> {
  return session.runWhileActive(() => new Promise(resolve => setTimeout(resolve, durationMs)));
}

describe('on Android', () => {
  it('holds the audio focus, which lowers music, until playback has ended', async () => {
    void playFor(loadSession('android'), 2_000);

    await jest.advanceTimersByTimeAsync(1_999);
    expect(androidModule.requestFocus).toHaveBeenCalledTimes(1);
    expect(androidModule.abandonFocus).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(androidModule.abandonFocus).toHaveBeenCalledTimes(1);
  });

  it('abandons the focus after a failed playback', async () => {
    const playback = loadSession('android').runWhileActive(() => Promise.reject(new Error('Lost')));

    await expect(playback).rejects.toThrow('Lost');
    expect(androidModule.abandonFocus).toHaveBeenCalledTimes(1);
  });

  it('reports a refused focus', async () => {
    const session = loadSession('android');
    androidModule.requestFocus.mockResolvedValue(false);
    const play = jest.fn();

    await session.runWhileActive(play);

    expect(play).toHaveBeenCalledWith(false);
  });
});

describe('on iOS', () => {
  it('deactivates the session after playback, which restores the music volume', async () => {
    void playFor(loadSession('ios'), 2_000);

    await jest.advanceTimersByTimeAsync(2_000 + IOS_DEACTIVATION_DELAY_MS);

    expect(mockSetActive.mock.calls).toEqual([[true], [false]]);
  });

  it('keeps the session active when a tone ends during a phrase', async () => {
    const session = loadSession('ios');
    void playFor(session, 4_000);
    void playFor(session, 2_000);

    await jest.advanceTimersByTimeAsync(3_999);

    expect(mockSetActive).not.toHaveBeenCalledWith(false);
  });

  it('keeps the session active between a tone and its phrase', async () => {
    const session = loadSession('ios');
    void playFor(session, 2_000).then(() => playFor(session, 2_000));

    await jest.advanceTimersByTimeAsync(3_999);

    expect(mockSetActive).not.toHaveBeenCalledWith(false);
  });
});
