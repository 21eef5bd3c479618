import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showErrorMessage} from './flashMessages';
import {useOnForeground} from './useOnForeground';
import {useAnalysisStore, useStores} from './useStores';

/** Loads and indexes the history, reports failed writes and retries them on each foreground. */
export function useStorageLifecycle() {
  const {t} = useTranslation();
  const {analysisStore, writeQueueStore} = useStores();
  const isLoaded = useAnalysisStore(state => state.loadStatus === 'loaded');

  useEffect(() => {
    analysisStore.getState().loadAnalyses();
  }, [analysisStore]);

  useEffect(() => {
    const controller = new AbortController();
    if (isLoaded) {
      analysisStore.getState().indexAnalyses(controller.signal);
    }
    return () => controller.abort();
  }, [analysisStore, isLoaded]);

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
