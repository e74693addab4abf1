import type { AndroidChannel, Notification } from '@notifee/react-native';

import type { NotificationChannel, NotificationService } from '../shared/services';

const ANDROID_IMPORTANCE_HIGH = 4;
const CHANNEL_NAMES = {
  checkpoint: 'Checkpoints',
  overspeed: 'Speeding',
  hazard: 'Hazards',
  notice: 'Notices',
  silent: 'Silent alerts',
  status: 'Status',
};

const nativeModule = {
  ANDROID_API_LEVEL: 36,
  createChannels: jest.fn((_channels: AndroidChannel[]) => Promise.resolve()),
  displayNotification: jest.fn((_notification: Notification) => Promise.resolve()),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
let notifications: NotificationService;

/** Notifee's own validators run. It reads the platform on import, so it is reloaded. */
function loadAdapter(platform: 'android' | 'ios'): void {
  jest.resetModules();
  const { NativeModules, Platform } =
    jest.requireActual<typeof import('react-native')>('react-native');
  jest.replaceProperty(Platform, 'OS', platform);
  NativeModules.NotifeeApiModule = nativeModule;
  const adapter = jest.requireActual<typeof import('./notifications')>('./notifications');
  notifications = adapter.createNotificationService();
}

async function displayNotification(channel: NotificationChannel): Promise<Notification> {
  await notifications.showNotification({ id: 'alert', title: 'Title', body: 'Body', channel });
  return nativeModule.displayNotification.mock.lastCall?.[0] ?? {};
}

/** The created channel that a notification on `channel` is posted to. */
async function getPostedChannel(channel: NotificationChannel): Promise<AndroidChannel | undefined> {
  await notifications.createChannels(CHANNEL_NAMES);
  const { android } = await displayNotification(channel);
  const createdChannels = nativeModule.createChannels.mock.lastCall?.[0];
  return createdChannels?.find(({ id }) => id === android?.channelId);
}

describe('on Android', () => {
  beforeEach(() => loadAdapter('android'));

  it.each(['checkpoint', 'overspeed', 'hazard'] as const)(
    'posts a %s alert to a channel with its tone',
    async tone => {
      const channel = await getPostedChannel(tone);

      expect(channel).toMatchObject({ name: CHANNEL_NAMES[tone], sound: `${tone}_alert` });
    },
  );

  it.each(['checkpoint', 'silent'] as const)('vibrates and shows a banner on %s', async name => {
    const channel = await getPostedChannel(name);

    expect(channel).toMatchObject({ vibration: true, importance: ANDROID_IMPORTANCE_HIGH });
  });

  it.each(['silent', 'status'] as const)('gives the %s channel no sound', async name => {
    const channel = await getPostedChannel(name);

    expect(channel).not.toHaveProperty('sound');
  });

  it("gives a notice the phone's own sound", async () => {
    const channel = await getPostedChannel('notice');

    expect(channel).toMatchObject({ sound: 'default', importance: ANDROID_IMPORTANCE_HIGH });
  });

  it('does not vibrate for a status', async () => {
    const channel = await getPostedChannel('status');

    expect(channel?.vibration).toBe(false);
  });

  it('opens the app on a tap', async () => {
    const { android } = await displayNotification('status');

    expect(android?.pressAction).toMatchObject({ id: 'default', launchActivity: 'default' });
  });
});

describe('on iOS', () => {
  beforeEach(() => loadAdapter('ios'));

  it('plays the bundled tone', async () => {
    const { ios } = await displayNotification('checkpoint');

    expect(ios?.sound).toBe('checkpoint_alert.wav');
  });

  it('gives a silent alert no sound', async () => {
    const { ios } = await displayNotification('silent');

    expect(ios).not.toHaveProperty('sound');
  });

  it.each([
    ['silent', 'timeSensitive'],
    ['status', 'active'],
  ] as const)('delivers the %s channel as %s', async (channel, expectedLevel) => {
    const { ios } = await displayNotification(channel);

    expect(ios?.interruptionLevel).toBe(expectedLevel);
  });
});
