import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorMessage} from './flashMessages';
import {useOnForeground} from './useOnForeground';
import {useStores} from './useStores';

/** Loads the history, reports failed writes and retries them on each foreground. */
export function useStorageLifecycle() {
  const {t} = useTranslation();
  const {analysisStore, writeQueueStore} = useStores();

  useEffect(() => {
    analysisStore.getState().loadAnalyses();
  }, [analysisStore]);

  // `failureCount` is the only state of the write queue.
  useEffect(
    () =>
      writeQueueStore.subscribe(() =>
        showErrorMessage(t('common.writeFailed')),
      ),
    [writeQueueStore, t],
  );

  useOnForeground(() => writeQueueStore.getState().retryFailedWrites());
}
