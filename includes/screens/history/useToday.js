import moment from 'moment';
import {useEffect, useState} from 'react';
import {useOnForeground} from '../../hooks/useOnForeground';

/** Returns a Date that is renewed at local midnight and on each foreground. */
export function useToday() {
  const [now, setNow] = useState(() => new Date());

  useOnForeground(() => setNow(new Date()));

  useEffect(() => {
    const delayMs = moment(now).add(1, 'day').startOf('day').diff(now);
    const timeoutId = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [now]);

  return now;
}
