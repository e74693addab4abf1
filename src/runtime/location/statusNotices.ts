import { RESOURCES } from '../../i18n';
import type { LocalNotification, Services } from '../../shared/services';
import { selectLanguage } from '../../shared/types/language';
import { createFormatter } from '../../shared/utils/formatter';
import { getLanguage } from '../../store/settingsStore';
import type { RuntimeContext } from '../context';
import type { Notifier } from '../driving/notifier';

const NOTIFICATION_ID = 'paused';

export type Interruption = 'serviceFailed' | 'noSignal' | 'batterySaver' | 'locationOff';

/** The one notification that says why alerts are not running. Each call replaces the last. */
export interface StatusNotices {
  showPause: () => void;
  showStop: (untilMs: number) => void;
  /** Sounds, unless the same interruption is already shown. */
  showInterruption: (interruption: Interruption) => void;
  cancelInterruption: () => void;
  /** Also removes a notification that an earlier process posted. */
  cancelNotice: () => void;
}

/** The channel of a notification that the driver must notice without looking at the phone. */
export function getNoticeChannel({ store }: RuntimeContext): 'notice' | 'silent' {
  return store.settings.getState().soundOn ? 'notice' : 'silent';
}

/** For a runtime that could not start, so it uses the phone's language and no setting. */
export function showStartFailureNotice({ notifications, locale }: Services): Promise<void> {
  const { alertStatus } = RESOURCES[selectLanguage(locale.getLanguageCodes())].translation;
  return notifications.showNotification({
    id: NOTIFICATION_ID,
    channel: 'notice',
    ...alertStatus.startFailed,
  });
}

export function createStatusNotices(context: RuntimeContext, notifier: Notifier): StatusNotices {
  const { services, store } = context;
  let shownInterruption: Interruption | null = null;

  function showNotice(notification: Omit<LocalNotification, 'id'>): void {
    shownInterruption = null;
    notifier.showNotification({ id: NOTIFICATION_ID, ...notification });
  }

  function cancelNotice(): void {
    shownInterruption = null;
    notifier.cancelNotification(NOTIFICATION_ID);
  }

  return {
    showPause: () => {
      const texts = store.i18n.t('alertStatus.paused', { returnObjects: true });
      showNotice({ ...texts, channel: 'status' });
    },
    showStop: untilMs => {
      const language = getLanguage(store.settings.getState(), services.locale);
      const t = store.i18n.getFixedT(language);
      const time = createFormatter(language, t).formatTime(untilMs);
      const title = t('alertStatus.stopped.title', { time });
      showNotice({ title, body: t('alertStatus.stopped.body'), channel: 'status' });
    },
    showInterruption: interruption => {
      if (interruption !== shownInterruption) {
        const texts = store.i18n.t(`alertStatus.${interruption}`, { returnObjects: true });
        showNotice({ ...texts, channel: getNoticeChannel(context) });
        shownInterruption = interruption;
      }
    },
    cancelInterruption: () => {
      if (shownInterruption) {
        cancelNotice();
      }
    },
    cancelNotice,
  };
}
