import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { SECOND_MS } from '../../shared/constants/units';

interface PhoneOptions extends TestPhoneOptions {
  isForeground?: boolean;
  isCallActive?: boolean;
}

async function startPhone({
  isForeground = true,
  isCallActive = false,
  ...options
}: PhoneOptions = {}): Promise<TestPhone> {
  const phone = await startTestRuntime({
    data: { checkpoints: [createCheckpoint({ km: 10 })] },
    ...options,
  });
  await phone.setForeground(isForeground);
  phone.fakes.callState.setCallActive(isCallActive);
  return phone;
}

function approachCheckpoint(phone: TestPhone): Promise<void> {
  return phone.drive({ fromKm: 9.47, toKm: 9.51 });
}

function getChannels({ fakes }: TestPhone): string[] {
  return fakes.notifications.history.map(({ channel }) => channel);
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

describe.each([
  { isForeground: true, isCallActive: false, channels: [], mutedChannels: [] },
  { isForeground: false, isCallActive: false, channels: ['silent'], mutedChannels: ['silent'] },
  { isForeground: true, isCallActive: true, channels: ['checkpoint'], mutedChannels: ['silent'] },
  { isForeground: false, isCallActive: true, channels: ['checkpoint'], mutedChannels: ['silent'] },
])(
  'with foreground $isForeground and call $isCallActive',
  ({ channels, mutedChannels, ...state }) => {
    it('plays the tone at the set volume', async () => {
      const phone = await startPhone({ ...state, settings: { volume: 0.5 } });

      await approachCheckpoint(phone);

      expect(phone.fakes.sound.playedTones).toEqual([
        { tone: 'checkpoint', volume: 0.5, isCallActive: state.isCallActive },
      ]);
    });

    it.each([true, false])('notifies on the right channel with soundOn %s', async soundOn => {
      const phone = await startPhone({ ...state, settings: { soundOn } });

      await approachCheckpoint(phone);

      expect(getChannels(phone)).toEqual(soundOn ? channels : mutedChannels);
    });

    it.each([true, false])('vibrates with soundOn %s', async soundOn => {
      const phone = await startPhone({ ...state, settings: { soundOn } });

      await approachCheckpoint(phone);

      expect(phone.fakes.vibration.vibrationCount).toBe(1);
    });

    it('shows the overlay only in the foreground', async () => {
      const phone = await startPhone(state);

      await approachCheckpoint(phone);

      expect(phone.runtime.store.alerts.getState().checkpointAlert !== null).toBe(
        state.isForeground,
      );
    });

    it('is silent with sound off', async () => {
      const phone = await startPhone({
        ...state,
        settings: { soundOn: false, spokenAlerts: true },
      });

      await approachCheckpoint(phone);

      expect(getTones(phone)).toEqual([]);
      expect(phone.fakes.speech.utterances).toEqual([]);
    });
  },
);

describe('the notification', () => {
  it('is in the chosen language', async () => {
    const phone = await startPhone({ isForeground: false, settings: { language: 'it' } });

    await approachCheckpoint(phone);

    expect(phone.fakes.notifications.getVisible()).toMatchObject([
      { title: 'Autovelox fisso tra 490 m', body: 'Limite di velocità 90 km/h' },
    ]);
  });

  it.each<[string, (phone: TestPhone) => Promise<void>]>([
    ['after the pass', phone => phone.emitFix({ km: 10.01 })],
    ['on leaving the road', phone => phone.leaveRoad()],
    ['on dismissal', phone => phone.runAction(phone.runtime.driving.dismissCheckpointAlert)],
  ])('is removed %s', async (_name, endAlert) => {
    const phone = await startPhone({ isCallActive: true });
    await approachCheckpoint(phone);

    await endAlert(phone);

    expect(phone.fakes.notifications.getVisible()).toEqual([]);
  });

  it('is not posted when the pass ended while the alert waited for a tone', async () => {
    const checkpoints = [createCheckpoint({ km: 9.9 }), createCheckpoint({ km: 10 })];
    const phone = await startPhone({ isForeground: false, data: { checkpoints } });
    phone.fakes.sound.toneDurationMs = 2 * SECOND_MS;
    await phone.drive({ fromKm: 9.78, toKm: 9.8 });

    await phone.emitFix({ km: 10.01 });
    await phone.advanceTime(2 * SECOND_MS);

    expect(phone.fakes.notifications.getVisible()).toEqual([]);
  });

  it('has channels that are renamed with the language', async () => {
    const phone = await startPhone();

    await phone.runAction(() => phone.runtime.store.settings.setState({ language: 'it' }));

    expect(phone.fakes.notifications.channelNames?.status).toBe('Stato degli avvisi');
  });
});

describe('a failing service', () => {
  it.each([true, false])(
    'falls back from the player to the sound channel: foreground %s',
    async isForeground => {
      const phone = await startPhone({ isForeground });
      phone.fakes.sound.shouldFail = true;

      await approachCheckpoint(phone);

      expect(phone.fakes.notifications.getVisible()).toMatchObject([{ channel: 'checkpoint' }]);
    },
  );

  it.each([
    { isForeground: false, expected: ['checkpoint'] },
    { isForeground: true, expected: [] },
  ])(
    'assumes a call only in the background: foreground $isForeground',
    async ({ isForeground, expected }) => {
      const phone = await startPhone({ isForeground });
      phone.fakes.callState.shouldFail = true;

      await approachCheckpoint(phone);

      expect(getChannels(phone)).toEqual(expected);
    },
  );

  it.each<[string, (fakes: TestPhone['fakes']) => void]>([
    ['notifications fail', ({ notifications }) => (notifications.shouldFail = true)],
    [
      'notifications hang',
      ({ notifications }) => (notifications.showNotification = createPendingPromise),
    ],
    ['the call state fails', ({ callState }) => (callState.shouldFail = true)],
    ['speech fails', ({ speech }) => (speech.shouldFail = true)],
    ['speech hangs', ({ speech }) => (speech.speak = createPendingPromise)],
    ['storage is full', ({ storage }) => (storage.writes.shouldFail = true)],
    [
      'vibration fails',
      ({ vibration }) =>
        (vibration.vibrate = () => {
          throw new Error('No vibrator');
        }),
    ],
  ])('does not prevent either tone when %s', async (_name, breakService) => {
    const phone = await startPhone({ isForeground: false, settings: { spokenAlerts: true } });
    breakService(phone.fakes);

    await approachCheckpoint(phone);
    await phone.emitFix({ km: 9.9, speedKmh: 100 });
    await phone.advanceTime(SECOND_MS);

    expect(getTones(phone)).toEqual(['checkpoint', 'overspeed']);
  });
});

it("delays a hazard's tone until the checkpoint's has ended", async () => {
  const data = {
    checkpoints: [createCheckpoint({ km: 10 })],
    events: [createEvent({ startKm: 11.5 })],
  };
  const phone = await startPhone({ data });
  phone.fakes.sound.toneDurationMs = SECOND_MS;

  await approachCheckpoint(phone);
  expect(getTones(phone)).toEqual(['checkpoint']);

  await phone.advanceTime(SECOND_MS);
  expect(getTones(phone)).toEqual(['checkpoint', 'hazard']);
});

describe('a spoken alert', () => {
  it('follows the tone', async () => {
    const phone = await startPhone({ settings: { spokenAlerts: true } });
    phone.fakes.sound.toneDurationMs = SECOND_MS;

    await approachCheckpoint(phone);
    expect(phone.fakes.speech.utterances).toEqual([]);

    await phone.advanceTime(SECOND_MS);
    expect(phone.fakes.speech.utterances).toEqual([
      { text: 'Fixed checkpoint in 500 metres, limit 90', language: 'en', volume: 0.8 },
    ]);
  });

  it.each<[string, (phone: TestPhone) => void]>([
    [
      'the sound is switched off',
      ({ runtime }) => runtime.settings.changeSetting('soundOn', false),
    ],
    [
      'speech is switched off',
      ({ runtime }) => runtime.settings.changeSetting('spokenAlerts', false),
    ],
    ['a call starts', ({ fakes }) => fakes.callState.setCallActive(true)],
    ['its checkpoint is removed', ({ server }) => server.removeCheckpoint('checkpoint-W-10')],
  ])('is dropped when %s while it waits', async (_name, interrupt) => {
    const phone = await startPhone({ settings: { spokenAlerts: true } });
    phone.fakes.sound.toneDurationMs = SECOND_MS;
    await approachCheckpoint(phone);

    interrupt(phone);
    await phone.advanceTime(SECOND_MS);

    expect(phone.fakes.speech.utterances).toEqual([]);
  });

  it.each<[string, PhoneOptions]>([
    ['by default', {}],
    ['during a call', { isCallActive: true, settings: { spokenAlerts: true } }],
  ])('is not spoken %s', async (_name, options) => {
    const phone = await startPhone(options);

    await approachCheckpoint(phone);

    expect(phone.fakes.speech.utterances).toEqual([]);
  });
});

it.each([true, false])('reports whether the test tone played: failure %s', async shouldFail => {
  const phone = await startPhone();
  phone.fakes.sound.shouldFail = shouldFail;

  const result = phone.runtime.driving.playTestTone();
  await phone.flushPendingWork();

  await expect(result).resolves.toBe(!shouldFail);
});
