import {useMemo} from 'react';
import {createFormatters} from '../domain/formatters';
import {resolveLocale} from '../domain/languages';
import {useLanguage} from './useLanguage';
import {useServices} from './useServices';

/** Returns date and number formatters for `language`, by default the interface's. */
export function useFormatters(language) {
  const {localization} = useServices();
  const interfaceLanguage = useLanguage();
  return useMemo(
    () =>
      createFormatters(
        resolveLocale(
          language ?? interfaceLanguage,
          localization.getSystemLocales(),
        ),
      ),
    [language, interfaceLanguage, localization],
  );
}
