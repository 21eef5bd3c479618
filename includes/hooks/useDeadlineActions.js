import {useTranslation} from 'react-i18next';
import {isReminderPending} from '../domain/deadlines/deadlineState';
import {computeReceiptDateChanges} from '../domain/deadlines/receiptDate';
import {canHaveReminder} from '../domain/deadlines/reminderDrafts';
import {updateDeadlines} from '../notification/updateDeadlines';
import {showErrorMessage} from './flashMessages';
import {useReminderContext} from './useReminderContext';

export function useDeadlineActions(analysis, deadline) {
  const {t} = useTranslation();
  const context = useReminderContext();

  async function updateDeadline(changes, {hasReminder}) {
    const status = await updateDeadlines(context, [
      {deadline, changes, hasReminder},
    ]);
    if (status === 'scheduleFailed') {
      showErrorMessage(t('reminder.saveFailed'));
    }
  }

  function toggleDone() {
    const state = deadline.state === 'dismissed' ? 'detected' : 'dismissed';
    return updateDeadline({state}, {hasReminder: false});
  }

  /** Recomputes the due date; a pending reminder moves with it. */
  function saveReceiptDate(receiptDate) {
    const now = new Date();
    const changes = computeReceiptDateChanges(
      analysis,
      deadline.id,
      receiptDate,
    );
    return updateDeadline(changes, {
      hasReminder:
        isReminderPending(deadline, now) && canHaveReminder(changes, now),
    });
  }

  return {toggleDone, saveReceiptDate};
}
