import type { NotificationChannel, Tone } from '../../shared/services';

const COLLAPSE_SPEED_KMH = 20;
const EXPANSION_SPEED_KMH = 25;

interface DeliveryConditions {
  isForeground: boolean;
  isCallActive: boolean;
  soundOn: boolean;
  spokenAlerts: boolean;
}

/** How one alert reaches the driver, besides the overlay and the vibration. */
export interface DeliveryPlan {
  channel: NotificationChannel | null;
  shouldPlayTone: boolean;
  /** The channel on which the notification is shown if the player fails. */
  fallbackChannel: NotificationChannel | null;
  shouldSpeak: boolean;
}

export function getDeliveryPlan(tone: Tone, conditions: DeliveryConditions): DeliveryPlan {
  const { isForeground, isCallActive, soundOn, spokenAlerts } = conditions;
  if (isCallActive) {
    // The player sounds as well, because a phone may mute notifications during a call.
    return {
      channel: soundOn ? tone : 'silent',
      shouldPlayTone: soundOn,
      fallbackChannel: null,
      shouldSpeak: false,
    };
  }
  return {
    channel: isForeground ? null : 'silent',
    shouldPlayTone: soundOn,
    fallbackChannel: soundOn ? tone : null,
    shouldSpeak: soundOn && spokenAlerts,
  };
}

/** Between the two speeds a card stays as it is, so that it does not flicker in slow traffic. */
export function shouldCollapseCard(speedKmh: number, isCollapsed: boolean): boolean {
  return Math.round(speedKmh) < (isCollapsed ? EXPANSION_SPEED_KMH : COLLAPSE_SPEED_KMH);
}
