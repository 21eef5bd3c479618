import {LANGUAGES} from '@klarvo/contract';

export const SYSTEM_LANGUAGE = 'system';

const FALLBACK_LANGUAGE = 'en';

// Includes languages that only a document, and so its reply, can be written in.
const RTL_LANGUAGES = ['ar', 'fa', 'he', 'ps', 'ur'];

/** Returns the language subtag of a locale such as `pt-BR` or `zh_CN`. */
export function getLanguageCode(locale) {
  return locale.split(/[-_]/)[0].toLowerCase();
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
  const systemLocale = systemLocales.find(
    locale => getLanguageCode(locale) === language,
  );
  // Plain `en` is month-first, which readers outside the US do not expect.
  return systemLocale ?? (language === 'en' ? 'en-GB' : language);
}
