import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/Badge';
import Notice from '../../../components/Notice';
import {describeDeadlineNotes} from '../../../domain/deadlines/deadlineText';
import {describeReminder} from '../../../domain/deadlines/reminderText';
import {useDeadlineActions} from '../../../hooks/useDeadlineActions';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';
import DeadlineRule from './DeadlineRule';
import ReceiptDateButton from './ReceiptDateButton';
import TextButton from './TextButton';

/**
 * What follows a DeadlineFigure: its calculation, cautions, reminder and actions.
 * With a `mainAction` element, the other actions are centered below it.
 */
export default function DeadlineDetails({deadline, now, mainAction}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {analysis} = useResult();
  const {toggleDone, saveReceiptDate} = useDeadlineActions(analysis, deadline);
  const {label, state, isCalculated, dueDate} = deadline;
  const isDone = state === 'dismissed';
  const reminder = describeReminder(deadline, now, t, formatters);

  return (
    <>
      {(isCalculated || dueDate === null) && (
        <DeadlineRule deadline={deadline} />
      )}
      {describeDeadlineNotes(deadline, now, t, formatters).map(note => (
        <Notice
          key={note}
          tone={dueDate ? 'warning' : 'primary'}
          message={note}
        />
      ))}
      {reminder && (
        <Badge
          icon="notifications"
          tone={state === 'scheduled' ? 'success' : 'primary'}
          label={reminder}
        />
      )}
      {mainAction}
      <View style={[styles.actions, mainAction && styles.centered]}>
        {deadline.canEnterReceiptDate && !isDone && (
          <ReceiptDateButton
            deadline={deadline}
            now={now}
            onChange={saveReceiptDate}
          />
        )}
        <TextButton
          icon={isDone ? 'refresh-outline' : 'checkmark-outline'}
          label={isDone ? t('deadline.reopen') : t('deadline.markDone')}
          aria-label={
            isDone
              ? t('deadline.reopenLabel', {label})
              : t('deadline.markDoneLabel', {label})
          }
          onPress={toggleDone}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text and supply the spacing.
  actions: {marginVertical: -SPACING.sm},
  centered: {alignSelf: 'center', maxWidth: '100%'},
});
