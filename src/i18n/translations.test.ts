import { LANGUAGES } from '../shared/types/language';
import { RESOURCES } from '.';

interface Translations {
  [key: string]: string | Translations;
}

/** Each text's key with its placeholders, such as "common.km {{km}}". */
function getSignatures(translations: Translations, prefix = ''): string[] {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return getSignatures(value, `${prefix}${key}.`);
    }
    const placeholders = value.match(/{{\w+}}/g) ?? [];
    return [[prefix + key, ...placeholders.sort()].join(' ')];
  });
}

it.each(LANGUAGES)('has the keys and placeholders of the English texts in "%s"', language => {
  expect(getSignatures(RESOURCES[language]).sort()).toEqual(getSignatures(RESOURCES.en).sort());
});
