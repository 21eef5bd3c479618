import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {
  buildReminderDrafts,
  buildReminderUpdates,
} from '../domain/deadlines/reminderDrafts';
import {saveReminders} from '../notification/updateDeadlines';
import {showSuccessMessage} from './flashMessages';
import {useReminderContext} from './useReminderContext';
import {useSettingsStore} from './useStores';

/**
 * The state of the reminder sheet. `status` is `editing`, `saving` or a result of
 * `saveReminders`. `onSaved` is not called while the sheet has a problem to show.
 */
export function useReminderForm(deadlines, onSaved) {
  const {t} = useTranslation();
  const context = useReminderContext();
  const defaultLeadDays = useSettingsStore(state => state.defaultLeadDays);
  const [status, setStatus] = useState('editing');
  const [drafts, setDrafts] = useState(() =>
    buildReminderDrafts(deadlines, new Date()),
  );
  const [leadDays, setLeadDays] = useState(
    deadlines.find(({notificationId}) => notificationId)?.leadDays ??
      defaultLeadDays,
  );
  const selectedDrafts = drafts.filter(({isSelected}) => isSelected);

  function updateDraft(deadlineId, changes) {
    setDrafts(
      drafts.map(draft =>
        draft.deadline.id === deadlineId ? {...draft, ...changes} : draft,
      ),
    );
  }

  async function saveDrafts() {
    setStatus('saving');
    // An earlier attempt from this sheet may have changed the stored deadlines.
    const currentDrafts = drafts.map(draft => ({
      ...draft,
      deadline: deadlines.find(({id}) => id === draft.deadline.id),
    }));
    const newStatus = await saveReminders(
      context,
      buildReminderUpdates(currentDrafts, leadDays),
    ).catch(() => 'scheduleFailed');
    setStatus(newStatus);
    switch (newStatus) {
      case 'denied':
        AccessibilityInfo.announceForAccessibility(t('reminder.deniedMessage'));
        break;
      case 'scheduleFailed':
        AccessibilityInfo.announceForAccessibility(t('reminder.saveFailed'));
        break;
      case 'writeFailed':
        // The write queue shows its own message, which the sheet would cover.
        onSaved();
        break;
      default:
        onSaved();
        showSuccessMessage(
          selectedDrafts.length > 0
            ? t('reminder.saved')
            : t('reminder.savedWithoutReminder'),
        );
    }
  }

  return {
    drafts,
    selectedDrafts,
    leadDays,
    status,
    setLeadDays,
    updateDraft,
    saveDrafts,
  };
}
