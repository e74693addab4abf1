import type { LocalNotification } from '../../shared/services';
import type { RuntimeContext } from '../context';
import { createTaskQueue } from './serviceCalls';

/** Its calls take effect in order, so that a cancellation never precedes its notification. */
export interface Notifier {
  showNotification: (notification: LocalNotification) => void;
  cancelNotification: (id: string) => void;
  stop: () => void;
}

export function startNotifier({ services, store }: RuntimeContext): Notifier {
  const { notifications, logger } = services;
  const enqueueTask = createTaskQueue(logger, 'update notifications');

  function createChannels(): void {
    const names = store.i18n.t('notifications.channels', { returnObjects: true });
    enqueueTask(() => notifications.createChannels(names));
  }

  createChannels();
  store.i18n.on('languageChanged', createChannels);
  return {
    showNotification: notification =>
      enqueueTask(() => notifications.showNotification(notification)),
    cancelNotification: id => enqueueTask(() => notifications.cancelNotification(id)),
    stop: () => store.i18n.off('languageChanged', createChannels),
  };
}
