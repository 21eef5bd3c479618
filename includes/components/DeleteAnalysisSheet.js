import {useTranslation} from 'react-i18next';
import {isReminderPending} from '../domain/deadlines/deadlineState';
import {describeNotificationTime} from '../domain/deadlines/reminderText';
import {useDeleteAnalysis} from '../hooks/useDeleteAnalysis';
import {useFormatters} from '../hooks/useFormatters';
import AppText from './AppText';
import Card from './Card';
import ConfirmationSheet from './ConfirmationSheet';
import Notice from './Notice';

/** Open while `analysis` is not null. `onDelete` runs once the user has confirmed. */
export default function DeleteAnalysisSheet({analysis, onDelete, onClose}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const deleteAnalysis = useDeleteAnalysis();

  function confirmDeletion() {
    onClose();
    onDelete?.();
    deleteAnalysis(analysis);
  }

  if (!analysis) {
    return null;
  }
  const now = new Date();
  return (
    <ConfirmationSheet
      isOpen
      title={t('deleteAnalysis.title')}
      message={
        analysis.pdfPath
          ? t('deleteAnalysis.messageWithPdf')
          : t('deleteAnalysis.message')
      }
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}>
      <Card>
        <AppText variant="bodyStrong" language={analysis.language}>
          {analysis.title}
        </AppText>
      </Card>
      {analysis.deadlines
        .filter(deadline => isReminderPending(deadline, now))
        .map(({id, notificationTime}) => (
          <Notice
            key={id}
            tone="warning"
            icon="notifications-off-outline"
            message={t('deleteAnalysis.reminder', {
              time: describeNotificationTime(
                notificationTime,
                now,
                t,
                formatters,
              ),
            })}
          />
        ))}
    </ConfirmationSheet>
  );
}
