import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../shared/types/language';
import en from './en.json';
import it from './it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, it: { translation: it } },
    initAsync: false,
    // The texts go to native views and notifications, never to HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
