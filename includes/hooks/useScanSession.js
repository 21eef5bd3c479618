import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {saveScan} from '../analysis/saveScan';
import {showErrorMessage} from './flashMessages';
import {useScanPages} from './useScanPages';
import {useServices} from './useServices';
import {useStores} from './useStores';

/**
 * Opens the system scanner on mount. Calls `onCancel` when that ends without a
 * page, and `onSave` with the pending scan. `status` is `scanning`, `editing`,
 * `saving` or `failed`, which means that the scanner did not start.
 */
export function useScanSession({onCancel, onSave}) {
  const {t} = useTranslation();
  const services = useServices();
  const stores = useStores();
  const {pageUris, addPages, movePage, deletePage} = useScanPages();
  const [status, setStatus] = useState('scanning');
  const controllerRef = useRef(null);
  // A ref, because the second tap of a double tap can precede the next render.
  const isBusyRef = useRef(false);

  function changeStatus(nextStatus) {
    isBusyRef.current = ['scanning', 'saving'].includes(nextStatus);
    setStatus(nextStatus);
  }

  async function scanPages() {
    if (isBusyRef.current) {
      return;
    }
    changeStatus('scanning');
    try {
      const pageCount = pageUris.length + (await addPages());
      if (pageCount > 0) {
        changeStatus('editing');
      } else if (!controllerRef.current.signal.aborted) {
        onCancel();
      }
    } catch {
      changeStatus(pageUris.length > 0 ? 'editing' : 'failed');
      if (pageUris.length > 0) {
        showErrorMessage(t('scanner.addFailed'));
      }
    }
  }

  async function finishScan() {
    if (isBusyRef.current) {
      return;
    }
    changeStatus('saving');
    const {signal} = controllerRef.current;
    try {
      onSave(await saveScan(pageUris, {services, stores, signal}));
    } catch {
      if (!signal.aborted) {
        changeStatus('editing');
        showErrorMessage(t('scanner.saveFailed'));
      }
    }
  }

  function abortSession() {
    controllerRef.current.abort();
  }

  const scanFirstPages = useEffectEvent(scanPages);
  useEffect(() => {
    controllerRef.current = new AbortController();
    scanFirstPages();
    return abortSession;
  }, []);

  return {
    pageUris,
    status,
    scanPages,
    movePage,
    deletePage,
    finishScan,
    abortSession,
  };
}
