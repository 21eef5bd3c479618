import {getDeadlineState, getLocalDate} from './deadlineState';

const DAY_DURATION_MS = 24 * 60 * 60 * 1000;

// Such a date is the earliest possible one, so the real deadline can be later.
function isDateUncertain({isCalculated, ambiguousDates}) {
  return Boolean(isCalculated || ambiguousDates);
}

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
    return isDateUncertain(deadline)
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

// The functions below take an element of `buildDocumentFacts().deadlines`.

/** Returns the due date with its time, if any. Null without a date. */
export function describeDueDate(
  {dueDate, time},
  translate,
  {formatDate},
  dateStyle = 'short',
) {
  if (dueDate === null) {
    return null;
  }
  const date = formatDate(dueDate, dateStyle);
  if (!time) {
    return date;
  }
  return translate('deadline.dateAndTime', {
    date,
    time: formatDate(`${dueDate}T${time}`, 'time'),
  });
}

/** Returns "Calculated" or "You set this date". Null for a printed date. */
export function describeDateOrigin({isCalculated, isDateEdited}, translate) {
  if (isDateEdited) {
    return translate('deadline.edited');
  }
  return isCalculated ? translate('deadline.calculated') : null;
}

export function describeCalculationSteps(
  {calculationSteps},
  translate,
  {formatDate},
) {
  return calculationSteps.map(step => {
    const date = formatDate(step.date, 'long');
    if (step.type !== 'period_end') {
      return translate(`calculation.step.${step.type}`, {date});
    }
    const direction = step.periodCount < 0 ? 'before' : 'after';
    return translate(`calculation.${direction}.${step.periodUnit}`, {
      count: Math.abs(step.periodCount),
      date,
    });
  });
}

/** Returns the cautions that accompany a date: ambiguous, passed, moved later or missing. */
export function describeDeadlineNotes(deadline, now, translate, {formatDate}) {
  const {ambiguousDates, dueDate, ruleDueDate} = deadline;
  const state = getDeadlineState(deadline, now);
  const notes = [];
  if (ambiguousDates) {
    notes.push(
      translate('deadline.note.ambiguous', {
        earlierDate: formatDate(ambiguousDates[0], 'long'),
        laterDate: formatDate(ambiguousDates[1], 'long'),
      }),
    );
  }
  if (state === 'expired' && isDateUncertain(deadline)) {
    notes.push(translate('deadline.note.possiblyPassed'));
  }
  if (deadline.isDateEdited && ruleDueDate && dueDate > ruleDueDate) {
    notes.push(
      translate('deadline.note.laterThanLetter', {
        date: formatDate(ruleDueDate, 'long'),
      }),
    );
  }
  if (dueDate === null && state !== 'dismissed') {
    notes.push(translate('deadline.note.noDate'));
  }
  return notes;
}
