import { APP_LANGUAGES } from '@letterdone/core';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTexts(language: string) {
  return Object.fromEntries(flattenTexts(require(`../../locales/${language}`)[language]));
}

/** A singular may say "a day" instead of the count. */
function listPlaceholders(text: string, key: string) {
  const placeholders = text.match(/{{.*?}}/g) ?? [];
  return placeholders
    .filter((placeholder) => !(key.endsWith('_one') && placeholder.startsWith('{{count')))
    .sort();
}

const englishTexts = readTexts('en');

describe.each(APP_LANGUAGES)('%s', (language) => {
  const texts = readTexts(language);

  test('has exactly the English keys, each plural in all forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );
    expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English texts', () => {
    const differingKeys = Object.keys(texts).filter((key) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return listPlaceholders(texts[key], key).join() !== listPlaceholders(englishText, key).join();
    });
    expect(differingKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });
});
