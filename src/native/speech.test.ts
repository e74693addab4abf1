import Speech from '@mhpdev/react-native-speech';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createSpeechService, SPEECH_TIMEOUT_MS } from './speech';

jest.mock('@mhpdev/react-native-speech', () => {
  const { DeviceEventEmitter: emitter } =
    jest.requireActual<typeof import('react-native')>('react-native');
  const createSubscriber = (eventName: string) => (listener: () => void) =>
    emitter.addListener(eventName, listener);
  return {
    getAvailableVoices: jest.fn(),
    configure: jest.fn(),
    speak: jest.fn(() => Promise.resolve('utterance-1')),
    stop: jest.fn(),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('error'),
  };
});

const library = jest.mocked(Speech);
const speech = createSpeechService({ runWhileActive: play => play(true) });
const OPTIONS = { language: 'it', volume: 0.6 } as const;

/** Speaks a phrase, during which the engine emits `eventName` for the utterance `id`. */
async function speakUntilEvent(eventName: string, id = 'utterance-1'): Promise<void> {
  setTimeout(() => DeviceEventEmitter.emit(eventName, { id }), 1_000);
  await Promise.all([
    speech.speak('Controllo fisso', OPTIONS),
    jest.advanceTimersByTimeAsync(SPEECH_TIMEOUT_MS),
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  library.getAvailableVoices.mockResolvedValue([
    { name: 'Voice', identifier: 'voice-1', language: 'it-IT', quality: 'Default' },
  ]);
});

it.each([
  ['android', 1],
  ['ios', 0.5],
] as const)(
  'on %s, speaks at rate %d and does not control the audio session',
  async (platform, rate) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await speakUntilEvent('finish');

    expect(library.configure).toHaveBeenCalledWith({
      language: 'it-IT',
      volume: 0.6,
      rate,
      ducking: false,
    });
  },
);

it.each(['finish', 'stopped'])('resolves on the %s event', async eventName => {
  await expect(speakUntilEvent(eventName)).resolves.toBeUndefined();
});

it('rejects on an engine error', async () => {
  await expect(speakUntilEvent('error')).rejects.toThrow('engine failed');
});

it('stops the engine when its utterance never ends', async () => {
  await expect(speakUntilEvent('finish', 'utterance-2')).rejects.toThrow('timed out');

  expect(library.stop).toHaveBeenCalledTimes(1);
});

it('rejects without speaking when the language has no voice', async () => {
  library.getAvailableVoices.mockResolvedValue([]);

  await expect(speech.speak('Controllo fisso', OPTIONS)).rejects.toThrow('No voice');

  expect(library.speak).not.toHaveBeenCalled();
});

it('removes its listeners afterwards', async () => {
  await speakUntilEvent('finish');

  expect(DeviceEventEmitter.listenerCount('finish')).toBe(0);
});
