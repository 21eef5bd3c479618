import {
  computeReminderChanges,
  NO_REMINDER,
} from '../domain/deadlines/reminderChanges';
import {buildNotification} from '../domain/deadlines/reminderText';
import {enqueueReminderTask} from './reminderQueue';
import {saveDeadlineChanges} from './saveDeadlineChanges';

/** Never rejects: reconciliation cancels any notification that is left over. */
function cancelNotifications(notifications, deadlines) {
  return Promise.allSettled(
    deadlines
      .filter(({notificationId}) => notificationId !== null)
      .map(({notificationId}) =>
        notifications.cancelNotification(notificationId),
      ),
  );
}

/** Resolves the reminder fields to store, or null when nothing could be scheduled. */
async function scheduleReminder(
  {notifications, translate, formatters},
  deadline,
) {
  const reminder = computeReminderChanges(deadline, new Date());
  if (reminder.state !== 'scheduled') {
    return null;
  }
  try {
    await notifications.scheduleNotification(
      buildNotification({...deadline, ...reminder}, translate, formatters),
    );
    return reminder;
  } catch {
    return null;
  }
}

async function applyUpdate(context, {deadline, changes, hasReminder}) {
  await cancelNotifications(context.notifications, [deadline]);
  const reminder = hasReminder
    ? await scheduleReminder(context, {...deadline, ...changes})
    : NO_REMINDER;
  const isStored = await saveDeadlineChanges(context.analysisStore, deadline, {
    ...(reminder ?? NO_REMINDER),
    ...changes,
  });
  if (reminder === null) {
    return 'scheduleFailed';
  }
  return isStored ? 'saved' : 'writeFailed';
}

/**
 * Applies each `{deadline, changes, hasReminder}`: stores `changes` and replaces or
 * cancels the notification. Resolves `saved`, `scheduleFailed` or `writeFailed`.
 * `context` is that of `reconcileReminders`.
 */
export function updateDeadlines(context, updates) {
  return enqueueReminderTask(async () => {
    const statuses = await Promise.all(
      updates.map(update => applyUpdate(context, update)),
    );
    return statuses.find(status => status !== 'saved') ?? 'saved';
  });
}

/**
 * `updateDeadlines` after asking for permission. Without it, the deadlines are
 * stored as `detected` and the result is `denied`.
 */
export async function saveReminders(context, updates) {
  const needsPermission = updates.some(({hasReminder}) => hasReminder);
  if (!needsPermission || (await context.notifications.requestPermission())) {
    return updateDeadlines(context, updates);
  }
  await updateDeadlines(
    context,
    updates.map(update => ({...update, hasReminder: false})),
  );
  return 'denied';
}

/** Removes the pending and the displayed notifications of `analysis`. */
export function cancelReminders(notifications, analysis) {
  return enqueueReminderTask(() =>
    cancelNotifications(notifications, analysis.deadlines),
  );
}
