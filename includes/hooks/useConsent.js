import {useState} from 'react';
import {useStores} from './useStores';

/** The one-time consent that precedes the first request. */
export function useConsent() {
  const {settingsStore} = useStores();
  const [pendingRequest, setPendingRequest] = useState(null);

  async function waitForConsent() {
    if (!settingsStore.getState().hasConsented) {
      await new Promise(resolve => setPendingRequest({resolve}));
    }
  }

  function grantConsent() {
    settingsStore.getState().saveSetting('hasConsented', true);
    pendingRequest?.resolve();
    setPendingRequest(null);
  }

  return {
    isConsentPending: pendingRequest !== null,
    waitForConsent,
    grantConsent,
  };
}
