import {getDeadlineState} from './deadlineState';
import {computeNotificationTime, computeRegularTime} from './notificationTime';

export const NO_REMINDER = {
  state: 'detected',
  notificationId: null,
  notificationTime: null,
};

/** Returns the fields to store when the user saves a reminder at `now`. */
export function computeReminderChanges({id, dueDate, leadDays}, now) {
  const time = computeNotificationTime({dueDate, leadDays, now});
  if (time === null) {
    return NO_REMINDER;
  }
  return {
    state: 'scheduled',
    // With a stable id, scheduling again replaces the notification.
    notificationId: id,
    notificationTime: time.toISOString(),
  };
}

/**
 * Returns `{state, notificationTime}` of a `scheduled` deadline for the current
 * clock and time zone. `isPending` is whether the OS still holds its notification.
 * After a time zone change only that tells whether it has fired, because Android
 * keeps the instant and iOS the wall-clock time.
 */
export function reconcileReminder(deadline, {now, isPending}) {
  const {notificationTime} = deadline;
  const state = getDeadlineState(deadline, now);
  if (state === 'expired') {
    return {state, notificationTime};
  }
  const regularTime = computeRegularTime(deadline);
  if (regularTime > now && (state === 'scheduled' || isPending)) {
    return {state: 'scheduled', notificationTime: regularTime.toISOString()};
  }
  if (state === 'scheduled' && !isPending) {
    return {state: 'notified', notificationTime: regularTime.toISOString()};
  }
  return {state, notificationTime};
}
