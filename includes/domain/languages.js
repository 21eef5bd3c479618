import {LANGUAGES} from '@klarvo/contract';

export const SYSTEM_LANGUAGE = 'system';

const FALLBACK_LANGUAGE = 'en';

export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  pl: 'Polski',
  ro: 'Română',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ar: 'العربية',
  fa: 'فارسی',
  zh: '简体中文',
  hi: 'हिन्दी',
  vi: 'Tiếng Việt',
};

// Includes languages that only a document, and so its reply, can be written in.
const RTL_LANGUAGES = ['ar', 'fa', 'he', 'ps', 'ur'];

const REGION_SUBTAG =
  /^[a-z]{2,3}(?:[-_][a-z]{4})?[-_]([a-z]{2}|\d{3})(?![a-z\d])/i;

/** Returns the language subtag of a locale such as `pt-BR` or `zh_CN`. */
export function getLanguageCode(locale) {
  return locale.split(/[-_@]/)[0].toLowerCase();
}

/** Returns the region subtag of a locale such as `zh-Hans-CN`, or null. */
export function getRegionCode(locale) {
  return locale.match(REGION_SUBTAG)?.[1].toUpperCase() ?? null;
}

/** Keeps the language and region: Intl throws on `_` and on a repeated extension. */
export function normalizeLocale(locale) {
  return [getLanguageCode(locale), getRegionCode(locale)]
    .filter(Boolean)
    .join('-');
}

export function getTextDirection(language) {
  return RTL_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

/** Resolves the `appLanguage` setting to one of `LANGUAGES`. */
export function resolveLanguage(appLanguage, systemLocales) {
  if (appLanguage !== SYSTEM_LANGUAGE) {
    return appLanguage;
  }
  return (
    systemLocales.map(getLanguageCode).find(code => LANGUAGES.includes(code)) ??
    FALLBACK_LANGUAGE
  );
}

/** Returns the locale for dates and numbers: the system's variant of `language`, if any. */
export function resolveLocale(language, systemLocales) {
  // A region such as TW would select Traditional characters.
  if (language === 'zh') {
    return language;
  }
  const systemLocale = systemLocales.find(
    locale => getLanguageCode(locale) === language,
  );
  if (systemLocale) {
    return normalizeLocale(systemLocale);
  }
  // Plain `en` is month-first, which readers outside the US do not expect.
  return language === 'en' ? 'en-GB' : language;
}
