import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../shared/types/language';
import { en } from './en';
import { it } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES = { en: { translation: en }, it: { translation: it } };

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // The texts go to native views and notifications, never to HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
