import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {deleteAllData} from '../analysis/deleteAllData';
import {showErrorMessage, showSuccessMessage} from './flashMessages';
import {useServices} from './useServices';
import {useStores} from './useStores';

export function useDataDeletion() {
  const {t} = useTranslation();
  const services = useServices();
  const stores = useStores();
  const [status, setStatus] = useState('idle');

  // An effect, because the deletion resets the language and with it `t`.
  const reportStatus = useEffectEvent(() => {
    if (status === 'succeeded') {
      showSuccessMessage(t('deleteAllData.succeeded'));
    } else if (status === 'failed') {
      showErrorMessage(t('deleteAllData.failed'));
    }
  });
  useEffect(() => reportStatus(), [status]);

  async function startDeletion() {
    setStatus('deleting');
    const isComplete = await deleteAllData({services, stores});
    // The restart prompt would cover the error message.
    stores.settingsStore.getState().setRestartPostponed(!isComplete);
    setStatus(isComplete ? 'succeeded' : 'failed');
  }

  return {isDeleting: status === 'deleting', startDeletion};
}
