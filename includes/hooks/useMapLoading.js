import {useEffect, useState} from 'react';

// react-native-maps has no event for tiles that fail to load.
const MAP_LOAD_TIMEOUT_MS = 10000;

/** `status` is `idle`, `loading`, `loaded` or `failed`. */
export function useMapLoading() {
  const [status, setStatus] = useState('idle');

  useEffect(() => {
    if (status !== 'loading') {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setStatus('failed'),
      MAP_LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [status]);

  return {
    status,
    startLoading: () => setStatus('loading'),
    finishLoading: () => setStatus('loaded'),
  };
}
