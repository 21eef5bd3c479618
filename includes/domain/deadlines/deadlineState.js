const OPEN_STATES = ['detected', 'scheduled', 'notified'];

/** Returns the local `YYYY-MM-DD` of a Date. moment is too slow for a call per record. */
export function getLocalDate(date) {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/**
 * Returns the state at the Date `now`. `notified` and `expired` follow from the
 * clock, because the app is usually not running when they begin.
 */
export function getDeadlineState({state, dueDate, notificationTime}, now) {
  if (state === 'dismissed') {
    return 'dismissed';
  }
  if (dueDate !== null && dueDate < getLocalDate(now)) {
    return 'expired';
  }
  if (state === 'scheduled' && Date.parse(notificationTime) <= now.getTime()) {
    return 'notified';
  }
  // A corrected clock or a westward time zone change reopens an expired deadline.
  return state === 'expired' ? 'detected' : state;
}

export function isDeadlineOpen(deadline, now) {
  return OPEN_STATES.includes(getDeadlineState(deadline, now));
}

export function isReminderPending(deadline, now) {
  return getDeadlineState(deadline, now) === 'scheduled';
}
