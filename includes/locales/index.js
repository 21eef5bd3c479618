// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {RESOURCES} from './resources';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // Text components do not parse markup, and the PDF export escapes its own input.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
