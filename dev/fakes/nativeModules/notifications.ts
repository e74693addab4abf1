import { EVENT_EMITTER_METHODS, type Host } from './system';

interface Channel {
  id: string;
  sound?: string;
}

interface Notification {
  id: string;
  title: string;
  android?: { channelId: string };
  ios?: { sound?: string };
}

/** Notifee's module. Android takes the sound from the channel, which must exist. */
export function createNotificationModules({ system }: Host) {
  const channels = new Map<string, Channel>();

  function displayNotification({ id, title, android, ios }: Notification): Promise<void> {
    const soundSource = system.platform === 'ios' ? ios : channels.get(android?.channelId ?? '');
    if (!soundSource) {
      return Promise.reject(new Error(`Channel "${android?.channelId}" does not exist`));
    }
    system.notifications.set(id, { title, hasSound: soundSource.sound !== undefined });
    return Promise.resolve();
  }

  function cancelNotification(id: string): Promise<void> {
    system.notifications.delete(id);
    return Promise.resolve();
  }

  const NotifeeApiModule = {
    ...EVENT_EMITTER_METHODS,
    ANDROID_API_LEVEL: 36,
    createChannels: (newChannels: Channel[]) => {
      newChannels.forEach(channel => channels.set(channel.id, channel));
      return Promise.resolve();
    },
    displayNotification,
    cancelNotification,
    cancelAllNotificationsWithIds: (ids: string[]) => Promise.all(ids.map(cancelNotification)),
  };
  return { NotifeeApiModule };
}
