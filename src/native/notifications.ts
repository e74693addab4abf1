import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

import { colors } from '../shared/constants/theme';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationService,
} from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import { NOTIFICATION_ICON_NAME } from './androidResources';
import { getToneResourceName } from './toneFiles';

const CALL_TIMEOUT_MS = 2_000;
/** Android never changes the sound or importance of an existing channel: that needs a new id. */
const CHANNEL_VERSION = 1;
const CHANNELS: NotificationChannel[] = [
  'checkpoint',
  'overspeed',
  'hazard',
  'notice',
  'silent',
  'status',
];
/** Pauses and vibrations in turn. Notifee accepts only an even count of positive values. */
const VIBRATION_PATTERN_MS = [1, 400, 150, 400];

interface ChannelBehavior {
  importance: AndroidImportance;
  sound?: string;
  vibrationPattern?: number[];
}

export function getChannelId(channel: NotificationChannel): string {
  return `${channel}_v${CHANNEL_VERSION}`;
}

/** Notifee rejects an undefined `sound`, so a silent channel omits the key. */
function getSoundOption(channel: NotificationChannel): { sound?: string } {
  if (channel === 'silent' || channel === 'status') {
    return {};
  }
  return { sound: channel === 'notice' ? 'default' : getToneResourceName(channel) };
}

function getChannelBehavior(channel: NotificationChannel): ChannelBehavior {
  if (channel === 'status') {
    return { importance: AndroidImportance.DEFAULT };
  }
  return {
    importance: AndroidImportance.HIGH,
    vibrationPattern: VIBRATION_PATTERN_MS,
    ...getSoundOption(channel),
  };
}

async function createChannels(names: Record<NotificationChannel, string>): Promise<void> {
  await notifee.createChannels(
    CHANNELS.map(channel => ({
      id: getChannelId(channel),
      name: names[channel],
      vibration: channel !== 'status',
      ...getChannelBehavior(channel),
    })),
  );
}

async function showNotification({ id, title, body, channel }: LocalNotification): Promise<void> {
  const isAlert = channel !== 'status';
  await notifee.displayNotification({
    id,
    title,
    body,
    android: {
      channelId: getChannelId(channel),
      // Android 7 has no channels, and reads these from the notification.
      ...getChannelBehavior(channel),
      category: isAlert ? AndroidCategory.NAVIGATION : AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: NOTIFICATION_ICON_NAME,
      color: colors.accent,
      pressAction: { id: 'default' },
    },
    ios: { interruptionLevel: isAlert ? 'timeSensitive' : 'active', ...getSoundOption(channel) },
  });
}

export function createNotificationService(): NotificationService {
  // Notifee requires a handler from startup. A tap only opens the app, so it has nothing to do.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    createChannels: names =>
      rejectAfterTimeout(createChannels(names), CALL_TIMEOUT_MS, 'Channel creation'),
    showNotification: notification =>
      rejectAfterTimeout(showNotification(notification), CALL_TIMEOUT_MS, 'Notification'),
    cancelNotification: id =>
      rejectAfterTimeout(notifee.cancelNotification(id), CALL_TIMEOUT_MS, 'Cancellation'),
  };
}
