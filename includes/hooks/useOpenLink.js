import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {showErrorMessage} from './flashMessages';

/** Returns a function that opens a URL outside the app and reports a failure. */
export function useOpenLink() {
  const {t} = useTranslation();

  return async function openLink(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showErrorMessage(t('links.openFailed'));
    }
  };
}
