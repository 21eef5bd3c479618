import {useTranslation} from 'react-i18next';
import {removeBidiControls} from '../domain/bidi';
import {showErrorMessage, showSuccessMessage} from './flashMessages';
import {useServices} from './useServices';

export function useTextActions() {
  const {t} = useTranslation();
  const {clipboard, sharing} = useServices();

  function copyText(text) {
    clipboard.copyText(removeBidiControls(text));
    showSuccessMessage(t('common.copied'));
  }

  async function shareText(text) {
    try {
      await sharing.shareText(removeBidiControls(text));
    } catch {
      showErrorMessage(t('common.shareFailed'));
    }
  }

  return {copyText, shareText};
}
