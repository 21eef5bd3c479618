import {LANGUAGES} from '@klarvo/contract';
import {
  getTextDirection,
  NATIVE_LANGUAGE_NAMES,
  resolveLanguage,
  resolveLocale,
} from '../../includes/domain/languages';

it('has a native name for each language', () => {
  expect(Object.keys(NATIVE_LANGUAGE_NAMES)).toEqual(LANGUAGES);
});

it('lays out only Arabic and Farsi from right to left', () => {
  expect(
    LANGUAGES.filter(language => getTextDirection(language) === 'rtl'),
  ).toEqual(['ar', 'fa']);
});

describe('resolveLanguage', () => {
  it.each([
    [['pt-BR'], 'pt'],
    [['zh-Hans-CN'], 'zh'],
    [['fa-AF'], 'fa'],
    [['de_DE@calendar=buddhist'], 'de'],
    [['he-IL', 'ru-IL'], 'ru'],
    [['he-IL'], 'en'],
    [[], 'en'],
  ])('maps the system locales %j to %s', (systemLocales, expected) => {
    expect(resolveLanguage('system', systemLocales)).toBe(expected);
  });

  it('prefers the chosen language to the system language', () => {
    expect(resolveLanguage('tr', ['de-DE'])).toBe('tr');
  });
});

describe('resolveLocale', () => {
  it.each([
    ['pt', 'pt-BR', 'pt-BR'],
    ['es', 'es-419', 'es-419'],
    ['ar', 'ar-EG-u-nu-latn', 'ar-EG'],
    ['ar', 'ar-u-nu-latn', 'ar'],
    ['en', 'en_US_POSIX', 'en-US'],
    ['hi', 'hi-Latn-IN', 'hi-IN'],
    ['zh', 'zh-Hant-TW', 'zh'],
    ['en', 'de-DE', 'en-GB'],
    ['fr', 'de-DE', 'fr'],
  ])('formats %s on a %s system as %s', (language, systemLocale, expected) => {
    expect(resolveLocale(language, [systemLocale])).toBe(expected);
  });
});
