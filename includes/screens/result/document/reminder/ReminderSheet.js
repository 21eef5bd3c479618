import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import Sheet from '../../../../components/Sheet';
import {getLocalDate} from '../../../../domain/deadlines/deadlineState';
import {useReminderForm} from '../../../../hooks/useReminderForm';
import DatePicker from '../datePicker/DatePicker';
import ReminderForm from './ReminderForm';

/** Open while mounted. The date picker replaces the form inside the same sheet. */
export default function ReminderSheet({title, deadlines, now, onClose}) {
  const {t} = useTranslation();
  const form = useReminderForm(deadlines, onClose);
  const [editedDraft, setEditedDraft] = useState(null);

  function selectDueDate(dueDate) {
    form.updateDraft(editedDraft.deadline.id, {dueDate, isSelected: true});
    setEditedDraft(null);
  }

  return (
    <Sheet
      isOpen
      title={editedDraft ? t('reminder.dueDate') : title}
      onClose={onClose}>
      {editedDraft ? (
        <>
          <DatePicker
            value={editedDraft.dueDate}
            minDate={getLocalDate(now)}
            onChange={selectDueDate}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setEditedDraft(null)}
          />
        </>
      ) : (
        <ReminderForm form={form} now={now} onEditDate={setEditedDraft} />
      )}
    </Sheet>
  );
}
