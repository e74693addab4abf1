import { findBranchLabel } from '../../domain/alerts/alertLabels';
import { type DeliveryPlan, getDeliveryPlan } from '../../domain/alerts/deliveryPlan';
import type { FiredAlert } from '../../domain/alerts/types';
import type { NotificationChannel, Tone } from '../../shared/services';
import { getLanguage } from '../../store/settingsStore';
import type { RuntimeContext } from '../context';
import { type AlertTexts, getAlertTexts } from './alertTexts';
import type { Notifier } from './notifier';
import { attemptCall, createTaskQueue } from './serviceCalls';

export interface AlertDelivery {
  /** Delivers the alert after the tones of earlier ones have ended. */
  deliverAlert: (alert: FiredAlert) => void;
  /** Removes the notification of every alert whose id is not in `openIds`. */
  closeAlertsExcept: (openIds: string[]) => void;
  closeAlert: (id: string) => void;
  playTestTone: () => Promise<boolean>;
}

export const ZONE_ALERT_ID = 'zone';

const TONES: Record<FiredAlert['type'], Tone> = {
  checkpoint: 'checkpoint',
  overspeed: 'overspeed',
  average: 'overspeed',
  hazard: 'hazard',
};

export function getCheckpointAlertId(checkpointId: string): string {
  return `checkpoint:${checkpointId}`;
}

function getAlertId(alert: FiredAlert): string {
  if (alert.type === 'average') {
    return ZONE_ALERT_ID;
  }
  return alert.type === 'hazard' ? alert.id : getCheckpointAlertId(alert.checkpoint.id);
}

/** Gives each alert its vibration, notification, tone and phrase. Each can fail on its own. */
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
      return await services.callState.isCallActive();
    } catch (error) {
      logger.warn('Cannot read the call state', error);
      // A call usually hides the app. Assuming one adds the notification's sound to the tone.
      return !store.session.getState().isForeground;
    }
  }

  function playTone(tone: Tone, isCallActive: boolean): Promise<boolean> {
    const options = { volume: store.settings.getState().volume, isCallActive };
    return attemptCall(logger, `play tone "${tone}"`, () => services.sound.playTone(tone, options));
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

  /** Each step reads the settings when it runs, because they can change while it is queued. */
  function getPlan(tone: Tone, isCallActive: boolean): DeliveryPlan {
    const { isForeground } = store.session.getState();
    return getDeliveryPlan(tone, { ...store.settings.getState(), isForeground, isCallActive });
  }

  function getTexts(alert: FiredAlert): AlertTexts {
    const language = getLanguage(store.settings.getState(), services.locale);
    const t = store.i18n.getFixedT(language);
    const staticData = store.queryClient.getQueryData(store.queries.staticData.queryKey);
    const { position, signal } = store.tracking.getState();
    let branchLabel: string | null = null;
    if (staticData && position && alert.type !== 'average') {
      const location = alert.type === 'hazard' ? alert.location : alert.checkpoint;
      branchLabel = findBranchLabel(staticData, position, location, t);
    }
    return getAlertTexts(alert, { language, t, branchLabel, isApproximate: signal !== 'measured' });
  }

  async function speakAlert(alert: FiredAlert): Promise<void> {
    const { shouldSpeak } = getPlan(TONES[alert.type], await detectCall());
    if (shouldSpeak && openAlertIds.has(getAlertId(alert))) {
      const settings = store.settings.getState();
      const language = getLanguage(settings, services.locale);
      await services.speech.speak(getTexts(alert).phrase, { language, volume: settings.volume });
    }
  }

  async function sendAlert(alert: FiredAlert): Promise<void> {
    const isCallActive = await detectCall();
    const tone = TONES[alert.type];
    const plan = getPlan(tone, isCallActive);
    const texts = getTexts(alert);
    const id = getAlertId(alert);

    void attemptCall(logger, 'vibrate', () => services.vibration.vibrate());
    showNotification(id, texts, plan.channel);
    if (plan.shouldPlayTone && !(await playTone(tone, isCallActive))) {
      showNotification(id, texts, getPlan(tone, isCallActive).fallbackChannel);
    }
    enqueuePhrase(() => speakAlert(alert));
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
