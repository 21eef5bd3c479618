import {getDeadlineState, getLocalDate} from './deadlineState';

const PRESELECTION_ORDER = ['scheduled', 'detected', 'notified'];

export function canHaveReminder({dueDate}, now) {
  return dueDate !== null && dueDate >= getLocalDate(now);
}

/**
 * Returns the rows of the reminder sheet for `buildDocumentFacts().deadlines`.
 * Only deadlines of one state are preselected, so that saving a new reminder
 * does not repeat one that has fired.
 */
export function buildReminderDrafts(deadlines, now) {
  const selectableStates = deadlines
    .filter(deadline => canHaveReminder(deadline, now))
    .map(deadline => getDeadlineState(deadline, now));
  const selectedState = PRESELECTION_ORDER.find(state =>
    selectableStates.includes(state),
  );
  return deadlines
    .filter(({state}) => state !== 'dismissed')
    .map(deadline => ({
      deadline,
      dueDate: deadline.dueDate,
      isSelected:
        canHaveReminder(deadline, now) &&
        getDeadlineState(deadline, now) === selectedState,
    }));
}

/** Returns an update `{deadline, changes, hasReminder}` for each draft that needs one. */
export function buildReminderUpdates(drafts, leadDays) {
  return drafts
    .filter(
      ({deadline, dueDate, isSelected}) =>
        isSelected ||
        dueDate !== deadline.dueDate ||
        deadline.state === 'scheduled',
    )
    .map(({deadline, dueDate, isSelected}) => ({
      deadline,
      changes: {
        dueDate,
        leadDays,
        isDateEdited: dueDate !== deadline.ruleDueDate,
      },
      hasReminder: isSelected,
    }));
}
