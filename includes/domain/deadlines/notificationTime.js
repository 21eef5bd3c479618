import moment from 'moment';
import {addToDate} from './calendar';
import {getLocalDate} from './deadlineState';

/** Returns 09:00 local time, `leadDays` before `dueDate`, even when that has passed. */
export function computeRegularTime({dueDate, leadDays}) {
  return moment(`${addToDate(dueDate, -leadDays, 'days')}T09:00`).toDate();
}

/**
 * Returns the Date for a reminder saved at `now`: the regular time, or one minute
 * from now when that has passed. Null without a `dueDate` or after it.
 */
export function computeNotificationTime({dueDate, leadDays, now}) {
  if (dueDate === null || dueDate < getLocalDate(now)) {
    return null;
  }
  const regularTime = computeRegularTime({dueDate, leadDays});
  return regularTime > now
    ? regularTime
    : moment(now).add(1, 'minute').toDate();
}
