import {useEffect, useState} from 'react';

const OPEN_DELAY_MS = 500;

/**
 * Follows `shouldOpen` with a delay, for a sheet that opens without a press:
 * iOS cannot present a modal while a picker or another modal is still closing.
 */
export function useDelayedOpen(shouldOpen) {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!shouldOpen) {
      return;
    }
    const timeoutId = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsOpen(false);
    };
  }, [shouldOpen]);

  return isOpen;
}
