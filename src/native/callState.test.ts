import { callState } from './callState';
import NativeAudioAndroid from './specs/NativeAudioAndroid';

jest.mock('./specs/NativeAudioAndroid', () => ({ getMode: jest.fn() }));

const audioModule = jest.mocked(NativeAudioAndroid!);

it.each([
  ['NORMAL', 0, false],
  ['RINGTONE', 1, true],
  ['IN_CALL', 2, true],
  ['IN_COMMUNICATION', 3, true],
  ['CALL_SCREENING', 4, true],
])("reads Android's MODE_%s (%d) as a call: %s", async (_name, mode, isCallActive) => {
  audioModule.getMode.mockResolvedValue(mode);

  await expect(callState.isCallActive()).resolves.toBe(isCallActive);
});

it('rejects when the native call times out', async () => {
  jest.useFakeTimers();
  audioModule.getMode.mockReturnValue(new Promise(() => {}));

  await Promise.all([
    expect(callState.isCallActive()).rejects.toThrow('timed out'),
    jest.runAllTimersAsync(),
  ]);
});
