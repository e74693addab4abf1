import { SECOND_MS } from '../../shared/constants/units';
import type { LocalNotification } from '../../shared/services';
import { rejectAfterTimeout } from '../../shared/utils/rejectAfterTimeout';
import type { RuntimeContext } from '../context';
import { createTaskQueue } from './serviceCalls';

const NOTIFICATION_TIMEOUT_MS = 2 * SECOND_MS;

/** Its calls take effect in order, so that a cancellation never overtakes its notification. */
export interface Notifier {
  showNotification: (notification: LocalNotification) => void;
  cancelNotification: (id: string) => void;
  stop: () => void;
}

export function startNotifier({ services, store }: RuntimeContext): Notifier {
  const { notifications, logger } = services;
  const enqueueTask = createTaskQueue(logger, 'update notifications');

  function enqueueCall(call: () => Promise<void>): void {
    enqueueTask(() => rejectAfterTimeout(call(), NOTIFICATION_TIMEOUT_MS, 'Notification call'));
  }

  function createChannels(): void {
    const names = store.i18n.t('notifications.channels', { returnObjects: true });
    enqueueCall(() => notifications.createChannels(names));
  }

  createChannels();
  store.i18n.on('languageChanged', createChannels);
  return {
    showNotification: notification =>
      enqueueCall(() => notifications.showNotification(notification)),
    cancelNotification: id => enqueueCall(() => notifications.cancelNotification(id)),
    stop: () => store.i18n.off('languageChanged', createChannels),
  };
}
