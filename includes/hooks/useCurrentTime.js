import {useEffect, useState} from 'react';
import {useOnForeground} from './useOnForeground';

const MINUTE_DURATION_MS = 60000;

/** Returns a Date that is renewed at the start of each minute and on each foreground. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(
      () => setNow(new Date()),
      MINUTE_DURATION_MS - (now.getTime() % MINUTE_DURATION_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);
  useOnForeground(() => setNow(new Date()));

  return now;
}
