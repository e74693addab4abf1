export const LANGUAGES = ['en', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** The first supported language among `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
