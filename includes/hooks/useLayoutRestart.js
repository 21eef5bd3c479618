import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getTextDirection} from '../domain/languages';
import {showErrorMessage} from './flashMessages';
import {useLanguage} from './useLanguage';
import {useServices} from './useServices';
import {useStores} from './useStores';

/**
 * The restart that gives the layout the language's direction. It never runs
 * automatically: on Android it would discard the share that launched the app.
 */
export function useLayoutRestart() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {localization} = useServices();
  const {settingsStore, writeQueueStore} = useStores();
  const direction = getTextDirection(useLanguage());
  const [isRestarting, setIsRestarting] = useState(false);

  function postponeRestart() {
    settingsStore.getState().setRestartPostponed(true);
  }

  async function restartApp() {
    setIsRestarting(true);
    // A record or setting whose write failed exists only in memory.
    const writeResults = await writeQueueStore.getState().retryFailedWrites();
    if (!writeResults.every(Boolean)) {
      postponeRestart();
      showErrorMessage(t('layoutRestart.unsavedChanges'));
    } else if (navigation.isFocused()) {
      await localization.restartInDirection(direction);
    }
    setIsRestarting(false);
  }

  return {
    direction,
    isRestartNeeded: direction !== localization.getLayoutDirection(),
    isRestarting,
    postponeRestart,
    restartApp,
  };
}
