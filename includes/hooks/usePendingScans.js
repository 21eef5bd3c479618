import {useEffect, useState} from 'react';
import {reconcilePdfs} from '../analysis/reconcilePdfs';
import {useServices} from './useServices';
import {useAnalysisStore, usePendingScanStore, useStores} from './useStores';

/** Returns the pending scans. Those of earlier launches appear once the history has loaded. */
export function usePendingScans() {
  const services = useServices();
  const stores = useStores();
  const [launchTime] = useState(Date.now);
  const isLoaded = useAnalysisStore(state => state.loadStatus === 'loaded');

  useEffect(() => {
    if (isLoaded) {
      // After a failure every file is still in place for the next launch.
      reconcilePdfs({services, stores, launchTime}).catch(() => {});
    }
  }, [isLoaded, services, stores, launchTime]);

  return usePendingScanStore(state => state.pendingScans);
}
