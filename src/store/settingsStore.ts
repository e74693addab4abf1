import { z } from 'zod';

import type { LocaleService } from '../shared/services';
import { type Language, LANGUAGES, selectLanguage } from '../shared/types/language';
import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceServices,
} from './persistedStore';

export const ALERT_DISTANCES_M = [300, 500, 800] as const;

const settingsSchema = z.object({
  soundOn: z.boolean().catch(true),
  volume: z.number().min(0).max(1).catch(0.8),
  alertDistanceM: z.literal(ALERT_DISTANCES_M).catch(500),
  mobileAlerts: z.boolean().catch(true),
  backgroundAlerts: z.boolean().catch(true),
  /** Takes effect only with `backgroundAlerts`. */
  automaticStart: z.boolean().catch(true),
  hazardAlerts: z.boolean().catch(true),
  spokenAlerts: z.boolean().catch(false),
  dataSaver: z.boolean().catch(false),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  /** When the driver pressed the ongoing notification's Stop during a trip. */
  alertsStoppedAtMs: z.number().nullable().catch(null),
  hasCompletedOnboarding: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createSettingsStore(
  services: PersistenceServices,
): Promise<PersistedStore<Settings>> {
  return createPersistedStore(services, { name: 'settings', version: 1, schema: settingsSchema });
}

export function getLanguage({ language }: Settings, locale: LocaleService): Language {
  return language === 'system' ? selectLanguage(locale.getLanguageCodes()) : language;
}
