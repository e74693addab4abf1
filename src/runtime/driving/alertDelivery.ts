import { getDeliveryPlan } from '../../domain/alerts/deliveryPlan';
import type { FiredAlert } from '../../domain/alerts/types';
import { SECOND_MS } from '../../shared/constants/units';
import type { NotificationChannel, Tone } from '../../shared/services';
import { rejectAfterTimeout } from '../../shared/utils/rejectAfterTimeout';
import { getLanguage } from '../../store/settingsStore';
import type { RuntimeContext } from '../context';
import { type AlertTexts, getAlertTexts } from './alertTexts';
import type { Notifier } from './notifier';
import { attemptCall, createTaskQueue } from './serviceCalls';

const CALL_STATE_TIMEOUT_MS = 500;
const TONE_TIMEOUT_MS = 5 * SECOND_MS;
const SPEECH_TIMEOUT_MS = 15 * SECOND_MS;

export interface AlertDelivery {
  /** Delivers the alert after the tones of earlier ones have ended. */
  deliverAlert: (alert: FiredAlert) => void;
  /** Removes the notification of every alert whose id is not in `openIds`. */
  closeAlertsExcept: (openIds: string[]) => void;
  closeAlert: (id: string) => void;
  playTestTone: () => Promise<boolean>;
}

export function getCheckpointAlertId(checkpointId: string): string {
  return `checkpoint:${checkpointId}`;
}

export function getHazardAlertId(eventId: string): string {
  return `hazard:${eventId}`;
}

function getAlertId(alert: FiredAlert): string {
  return alert.type === 'hazard'
    ? getHazardAlertId(alert.event.id)
    : getCheckpointAlertId(alert.checkpoint.id);
}

/** The one path from a fired alert to the driver. No service's failure stops another service. */
export function createAlertDelivery(
  { services, store }: RuntimeContext,
  notifier: Notifier,
): AlertDelivery {
  const { logger } = services;
  const enqueueDelivery = createTaskQueue(logger, 'deliver an alert');
  // Phrases have their own queue, so that a long one never delays a tone.
  const enqueuePhrase = createTaskQueue(logger, 'speak an alert');
  const openAlertIds = new Set<string>();
  const notifiedAlertIds = new Set<string>();

  async function detectCall(): Promise<boolean> {
    try {
      return await rejectAfterTimeout(
        services.callState.isCallActive(),
        CALL_STATE_TIMEOUT_MS,
        'Call state',
      );
    } catch (error) {
      logger.warn('Cannot read the call state', error);
      // A call in progress usually hides the app, and the call path is the louder one.
      return !store.session.getState().isForeground;
    }
  }

  function playTone(tone: Tone, isCallActive: boolean): Promise<boolean> {
    const options = { volume: store.settings.getState().volume, isCallActive };
    return attemptCall(logger, `play tone "${tone}"`, () =>
      rejectAfterTimeout(services.sound.playTone(tone, options), TONE_TIMEOUT_MS, 'Tone'),
    );
  }

  function showNotification(
    id: string,
    { title, body }: AlertTexts,
    channel: NotificationChannel | null,
  ): void {
    if (channel && openAlertIds.has(id)) {
      notifiedAlertIds.add(id);
      notifier.showNotification({ id, title, body, channel });
    }
  }

  async function sendAlert(alert: FiredAlert): Promise<void> {
    const isCallActive = await detectCall();
    const settings = store.settings.getState();
    const { isForeground } = store.session.getState();
    const plan = getDeliveryPlan(alert.type, { ...settings, isForeground, isCallActive });
    const language = getLanguage(settings, services.locale);
    const texts = getAlertTexts(alert, language, store.i18n.getFixedT(language));
    const id = getAlertId(alert);

    void attemptCall(logger, 'vibrate', () => services.vibration.vibrate());
    showNotification(id, texts, plan.channel);
    if (plan.shouldPlayTone && !(await playTone(alert.type, isCallActive))) {
      showNotification(id, texts, plan.fallbackChannel);
    }
    if (plan.shouldSpeak) {
      const options = { language, volume: settings.volume };
      enqueuePhrase(() =>
        rejectAfterTimeout(
          services.speech.speak(texts.phrase, options),
          SPEECH_TIMEOUT_MS,
          'Speech',
        ),
      );
    }
  }

  function closeAlert(id: string): void {
    openAlertIds.delete(id);
    if (notifiedAlertIds.delete(id)) {
      notifier.cancelNotification(id);
    }
  }

  return {
    deliverAlert: alert => {
      openAlertIds.add(getAlertId(alert));
      enqueueDelivery(() => sendAlert(alert));
    },
    closeAlertsExcept: openIds =>
      [...openAlertIds].filter(id => !openIds.includes(id)).forEach(closeAlert),
    closeAlert,
    playTestTone: async () => playTone('checkpoint', await detectCall()),
  };
}
