import english from './en.json';
import italian from './it.json';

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

it('has the same keys and placeholders in Italian as in English', () => {
  expect(getSignatures(italian).sort()).toEqual(getSignatures(english).sort());
});
