import {
  getDeadlineState,
  isReminderPending,
} from '../domain/deadlines/deadlineState';
import {reconcileReminder} from '../domain/deadlines/reminderChanges';
import {buildNotification} from '../domain/deadlines/reminderText';
import {enqueueReminderTask} from './reminderQueue';
import {saveDeadlineChanges} from './saveDeadlineChanges';

// Android holds 50 pending notifications and iOS 64.
const MAX_PENDING_COUNT = 50;
// Each write copies the history. Screens derive the state, so the rest can wait.
const MAX_EXPIRY_WRITE_COUNT = 20;

function listDeadlines(analysisStore) {
  return analysisStore.getState().analyses.flatMap(({deadlines}) => deadlines);
}

function saveReminderStates(analysisStore, pendingNotifications, now) {
  const pendingIds = new Set(pendingNotifications.map(({id}) => id));
  const deadlines = listDeadlines(analysisStore).filter(
    ({state}) => state === 'scheduled',
  );
  for (const deadline of deadlines) {
    const isPending = pendingIds.has(deadline.notificationId);
    const changes = reconcileReminder(deadline, {now, isPending});
    if (
      changes.state !== deadline.state ||
      changes.notificationTime !== deadline.notificationTime
    ) {
      saveDeadlineChanges(analysisStore, deadline, changes);
    }
  }
}

function saveExpiryStates(analysisStore, now) {
  const deadlines = listDeadlines(analysisStore)
    .filter(deadline => getDeadlineState(deadline, now) !== deadline.state)
    .slice(0, MAX_EXPIRY_WRITE_COUNT);
  for (const deadline of deadlines) {
    const state = getDeadlineState(deadline, now);
    saveDeadlineChanges(analysisStore, deadline, {state});
  }
}

function selectNearestReminders(deadlines, now) {
  return deadlines
    .filter(deadline => isReminderPending(deadline, now))
    .sort(
      (first, second) =>
        Date.parse(first.notificationTime) -
        Date.parse(second.notificationTime),
    )
    .slice(0, MAX_PENDING_COUNT);
}

async function synchronizeNotifications(context, pendingNotifications, now) {
  const {analysisStore, notifications, translate, formatters} = context;
  const {unreadableIds} = analysisStore.getState();
  const deadlines = listDeadlines(analysisStore);
  const nearestReminders = selectNearestReminders(deadlines, now);
  // An inexact alarm can still be pending after its deadline became `notified`.
  const dueReminders = deadlines.filter(({state}) => state === 'notified');
  const retainedIds = new Set(
    [...nearestReminders, ...dueReminders].map(
      ({notificationId}) => notificationId,
    ),
  );

  await Promise.all([
    ...pendingNotifications
      .filter(({id}) => !retainedIds.has(id))
      .filter(({analysisId}) => !unreadableIds.includes(analysisId))
      .map(({id}) => notifications.cancelNotification(id)),
    // Pending ones too: Android still lists an alarm that a force-stop has removed.
    ...nearestReminders.map(deadline =>
      notifications.scheduleNotification(
        buildNotification(deadline, translate, formatters),
      ),
    ),
  ]);
}

/**
 * Brings stored deadline states and the OS's pending notifications up to date.
 * `context` is `{analysisStore, notifications, translate, formatters}`.
 */
export function reconcileReminders(context) {
  const {analysisStore, notifications} = context;
  return enqueueReminderTask(async () => {
    // Without the history, every notification would appear to have no record.
    if (analysisStore.getState().loadStatus !== 'loaded') {
      return;
    }
    const pendingNotifications = await notifications.listPendingNotifications();
    const now = new Date();
    saveReminderStates(analysisStore, pendingNotifications, now);
    saveExpiryStates(analysisStore, now);
    await synchronizeNotifications(context, pendingNotifications, now);
  });
}
