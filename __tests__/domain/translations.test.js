import {LANGUAGES} from '@klarvo/contract';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenEntries(value, `${prefix}${key}.`),
  );
}

function loadTranslations(language) {
  return Object.fromEntries(
    flattenEntries(require(`../../includes/locales/${language}.json`)),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))]
    .filter(placeholder => placeholder !== COUNT_PLACEHOLDER)
    .sort()
    .join();
}

const ENGLISH = loadTranslations('en');

function getEnglishText(key) {
  return ENGLISH[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
}

describe.each(LANGUAGES)('%s.json', language => {
  const pluralRules = new Intl.PluralRules(language);

  function findKeys(predicate) {
    return Object.entries(loadTranslations(language))
      .filter(([key, text]) => predicate(key, text))
      .map(([key]) => key);
  }

  // Such a form, like the Arabic dual, can express its number in words.
  function isFormOfSingleCount(key) {
    const counts = Array.from({length: 200}, (_, count) => count);
    return (
      counts.filter(count => key.endsWith(`_${pluralRules.select(count)}`))
        .length === 1
    );
  }

  it('has the English keys, with the plural forms of its language', () => {
    const {pluralCategories} = pluralRules.resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH).flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(Object.keys(loadTranslations(language)).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it('keeps the placeholders of the English text', () => {
    expect(
      findKeys(
        (key, text) =>
          listPlaceholders(text) !== listPlaceholders(getEnglishText(key)),
      ),
    ).toEqual([]);
  });

  it('shows the count in every plural form that covers several counts', () => {
    expect(
      findKeys(
        (key, text) =>
          PLURAL_SUFFIX.test(key) &&
          !text.includes(COUNT_PLACEHOLDER) &&
          !isFormOfSingleCount(key),
      ),
    ).toEqual([]);
  });

  it('has no empty text', () => {
    expect(findKeys((key, text) => text.trim() === '')).toEqual([]);
  });
});
