import {getDeadlineState, getLocalDate} from './deadlineState';

const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

/**
 * Returns the status of a deadline, such as "Due in 10 days". A deadline from
 * `buildDocumentFacts` also gets the wording for an appointment or a calculated date.
 */
export function describeTimeLeft(deadline, now, translate) {
  const state = getDeadlineState(deadline, now);
  const context =
    deadline.deadlineType === 'appointment' ? 'appointment' : 'due';
  if (state === 'dismissed') {
    return translate('deadline.done');
  }
  if (deadline.dueDate === null) {
    return translate('deadline.noDate');
  }
  if (state === 'expired') {
    return deadline.isCalculated || deadline.ambiguousDates
      ? translate('deadline.possiblyPassed')
      : translate('deadline.passed');
  }
  // Both dates parse as UTC, so daylight saving time does not affect the count.
  const count =
    (Date.parse(deadline.dueDate) - Date.parse(getLocalDate(now))) /
    DAY_DURATION_MS;
  const key = ['today', 'tomorrow'][count] ?? 'inDays';
  return translate(`deadline.${context}.${key}`, {count});
}
