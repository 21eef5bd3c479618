import {useTranslation} from 'react-i18next';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import LeadDaysPicker from '../../../../components/LeadDaysPicker';
import Notice from '../../../../components/Notice';
import {canHaveReminder} from '../../../../domain/deadlines/reminderDrafts';
import PermissionNotice from './PermissionNotice';
import PlannedReminders from './PlannedReminders';
import ReminderDraftCard from './ReminderDraftCard';

/** `form` comes from `useReminderForm`. */
export default function ReminderForm({form, now, onEditDate}) {
  const {t} = useTranslation();
  const hasFailed = ['denied', 'scheduleFailed'].includes(form.status);

  function toggleDraft(draft) {
    if (draft.isSelected || canHaveReminder(draft, now)) {
      form.updateDraft(draft.deadline.id, {isSelected: !draft.isSelected});
    } else {
      onEditDate(draft);
    }
  }

  return (
    <>
      {form.drafts.map(draft => (
        <ReminderDraftCard
          key={draft.deadline.id}
          draft={draft}
          onToggle={() => toggleDraft(draft)}
          onEditDate={() => onEditDate(draft)}
        />
      ))}
      <AppText variant="bodyStrong">{t('reminder.leadTime')}</AppText>
      <LeadDaysPicker
        label={t('reminder.leadTime')}
        value={form.leadDays}
        onChange={form.setLeadDays}
      />
      {form.status === 'denied' && (
        <PermissionNotice message={t('reminder.deniedMessage')} />
      )}
      {form.status === 'scheduleFailed' && (
        <Notice tone="danger" message={t('reminder.saveFailed')} />
      )}
      {!hasFailed && (
        <PlannedReminders
          drafts={form.selectedDrafts}
          leadDays={form.leadDays}
          now={now}
        />
      )}
      <Button
        label={
          form.selectedDrafts.length > 0
            ? t('reminder.save')
            : t('reminder.saveWithoutReminder')
        }
        isBusy={form.status === 'saving'}
        onPress={form.saveDrafts}
      />
    </>
  );
}
