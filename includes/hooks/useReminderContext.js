import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';
import {useServices} from './useServices';
import {useStores} from './useStores';

/** Returns the `context` argument of the functions in includes/notification. */
export function useReminderContext() {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {notifications} = useServices();
  const {analysisStore} = useStores();
  return useMemo(
    () => ({analysisStore, notifications, translate: t, formatters}),
    [analysisStore, notifications, t, formatters],
  );
}
