import {useCallback, useEffect, useMemo, useState} from 'react';
import {resolveLocale} from '../domain/languages';
import {rankVoices} from '../domain/speech/voices';
import {useOnForeground} from './useOnForeground';
import {useServices} from './useServices';

/** Returns the offline voices of `language`, best first. */
export function useVoices(language) {
  const {localization, speech} = useServices();
  const [deviceVoices, setDeviceVoices] = useState(null);

  const loadVoices = useCallback(() => {
    // A phone without a speech engine rejects the request.
    speech.listVoices().then(setDeviceVoices, () => setDeviceVoices([]));
  }, [speech]);

  useEffect(loadVoices, [loadVoices]);
  // The user may have installed a voice in the system settings.
  useOnForeground(loadVoices);

  const voices = useMemo(
    () =>
      rankVoices(
        deviceVoices ?? [],
        resolveLocale(language, localization.getSystemLocales()),
      ),
    [deviceVoices, language, localization],
  );

  return {voices, isLoading: deviceVoices === null};
}
