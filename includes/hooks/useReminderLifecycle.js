import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {reconcileReminders} from '../notification/reconcileReminders';
import {showErrorMessage} from './flashMessages';
import {useOnForeground} from './useOnForeground';
import {useReminderContext} from './useReminderContext';
import {useAnalysisStore} from './useStores';

function reconcileAndReport(context) {
  reconcileReminders(context).catch(() =>
    showErrorMessage(context.translate('reminder.syncFailed')),
  );
}

/** Reconciles reminders with the OS and opens the Result of a tapped notification. */
export function useReminderLifecycle() {
  const navigation = useNavigation();
  const context = useReminderContext();
  const {notifications} = context;
  const loadStatus = useAnalysisStore(state => state.loadStatus);

  // `context` changes with the language, which rewrites the pending notifications.
  useEffect(() => reconcileAndReport(context), [context, loadStatus]);

  useOnForeground(() => reconcileAndReport(context));

  useEffect(
    () =>
      notifications.subscribeToPresses(analysisId =>
        navigation.navigate('Result', {analysisId}),
      ),
    [navigation, notifications],
  );
}
