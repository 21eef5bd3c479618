import {useTranslation} from 'react-i18next';

/** Returns the interface language, one of `LANGUAGES`. */
export function useLanguage() {
  return useTranslation().i18n.language;
}
