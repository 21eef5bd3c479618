import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import PermissionNotice from './PermissionNotice';
import ReminderSheet from './ReminderSheet';

/** Opens the reminder sheet. Renders nothing when no deadline is left to remind of. */
export default function ReminderButton({deadlines, now}) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasReminder = deadlines.some(({state}) => state === 'scheduled');
  const label = hasReminder ? t('reminder.change') : t('reminder.set');

  if (deadlines.every(({state}) => state === 'dismissed')) {
    return null;
  }
  return (
    <>
      {hasReminder && (
        <PermissionNotice message={t('reminder.revokedMessage')} />
      )}
      <Button
        variant="secondary"
        icon="alarm-outline"
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReminderSheet
          title={label}
          deadlines={deadlines}
          now={now}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
