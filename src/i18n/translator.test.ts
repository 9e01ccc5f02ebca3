import { LANGUAGES } from '@/constants/languages';

import { getTranslator, TRANSLATIONS } from './translator';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flatten(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** A plural form may spell out its count, so `count` is left out. */
function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
}

const english = new Map(flatten(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', (language) => {
  const entries = flatten(TRANSLATIONS[language]);

  test('uses the placeholders of the English text', () => {
    // Each language chooses the parts of its own date and time patterns.
    const mismatches = entries
      .filter(([key]) => !key.startsWith('format.'))
      .filter(([key, text]) => {
        const source = english.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
        return listPlaceholders(text).join() !== listPlaceholders(source).join();
      });

    expect(mismatches).toEqual([]);
  });

  test('has every plural form that its grammar needs for counts up to 100', () => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(Array.from({ length: 101 }, (_, count) => rules.select(count)));
    const keys = new Set(entries.map(([key]) => key));
    const missingKeys = [...keys]
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => [...forms].map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
      .filter((key) => !keys.has(key));

    expect(missingKeys).toEqual([]);
  });

  test('is the language that its translator speaks', () => {
    expect(getTranslator(language)('common.tabs.today')).toBe(
      TRANSLATIONS[language].common.tabs.today,
    );
  });
});
