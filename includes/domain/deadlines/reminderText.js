import moment from 'moment';
import {getDeadlineState} from './deadlineState';
import {computeRegularTime} from './notificationTime';

/** Returns "Sunday 17 January at 09:00", with the year unless it is that of `now`. */
export function describeNotificationTime(time, now, translate, {formatDate}) {
  const isThisYear = moment(time).isSame(now, 'year');
  return translate('deadline.dateAndTime', {
    date: formatDate(time, isThisYear ? 'weekdayAndDay' : 'long'),
    time: formatDate(time, 'time'),
  });
}

/** Says when a reminder `{dueDate, leadDays}` fires if it is saved at `now`. */
export function describePlannedReminder(reminder, now, translate, formatters) {
  const regularTime = computeRegularTime(reminder);
  return regularTime > now
    ? describeNotificationTime(regularTime, now, translate, formatters)
    : translate('reminder.inOneMinute');
}

/** Null unless the deadline is `scheduled` or `notified`. */
export function describeReminder(deadline, now, translate, formatters) {
  const state = getDeadlineState(deadline, now);
  if (state !== 'scheduled' && state !== 'notified') {
    return null;
  }
  return translate(`reminder.${state}`, {
    time: describeNotificationTime(
      deadline.notificationTime,
      now,
      translate,
      formatters,
    ),
  });
}

/** The text appears on the lock screen, so it holds nothing from the letter but the date. */
export function buildNotification(deadline, translate, {formatDate}) {
  return {
    id: deadline.notificationId,
    analysisId: deadline.analysisId,
    timestamp: Date.parse(deadline.notificationTime),
    channelName: translate('reminder.notification.channelName'),
    title: translate('reminder.notification.title'),
    body: translate('reminder.notification.body', {
      date: formatDate(deadline.dueDate, 'weekdayAndDay'),
    }),
  };
}
