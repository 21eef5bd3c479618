import {useReminderLifecycle} from '../hooks/useReminderLifecycle';
import {useShareReceiver} from '../hooks/useShareReceiver';
import {useStorageLifecycle} from '../hooks/useStorageLifecycle';

/** App-wide effects. Mounted once the navigator is ready, so they can navigate. */
export default function AppLifecycle() {
  useStorageLifecycle();
  useReminderLifecycle();
  useShareReceiver();
  return null;
}
