import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import RowGroup from '../../../../components/RowGroup';
import Touchable from '../../../../components/Touchable';
import {useFormatters} from '../../../../hooks/useFormatters';
import {SPACING} from '../../../../styles/theme';
import FittedText from '../../components/FittedText';
import {useResult} from '../../useResult';

// The padding of the sheet and the row, and the checkbox.
const LABEL_INSET_WIDTH = 110;

export default function ReminderDraftCard({draft, onToggle, onEditDate}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {analysis} = useResult();
  const {deadline, dueDate, isSelected} = draft;
  const date = dueDate
    ? formatDate(dueDate, 'shortWithWeekday')
    : t('reminder.chooseDate');

  return (
    <RowGroup>
      <Touchable
        role="checkbox"
        aria-label={deadline.label}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.row}>
        <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={24} />
        {/* Not ResultText: a glossary term would open a second sheet. */}
        <FittedText
          variant="bodyStrong"
          insetWidth={LABEL_INSET_WIDTH}
          language={analysis.language}
          style={styles.label}>
          {deadline.label}
        </FittedText>
      </Touchable>
      <Touchable
        aria-label={t('reminder.dueDateLabel', {date})}
        onPress={onEditDate}
        style={styles.row}>
        <Icon name="calendar-outline" size={24} />
        <View style={styles.dateField}>
          <AppText style={styles.label}>{t('reminder.dueDate')}</AppText>
          <AppText variant="label" color="primary" style={styles.label}>
            {date}
          </AppText>
        </View>
      </Touchable>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: {flexShrink: 1, minWidth: 0},
  dateField: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
