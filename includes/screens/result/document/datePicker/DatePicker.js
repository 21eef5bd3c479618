import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import AppText from '../../../../components/AppText';
import IconButton from '../../../../components/IconButton';
import {addToDate} from '../../../../domain/deadlines/calendar';
import {getLocalDate} from '../../../../domain/deadlines/deadlineState';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useTheme} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import CalendarDay from './CalendarDay';
import WeekdayHeader from './WeekdayHeader';

const MONDAY = 1;

/** Returns the first day of the month of `value`, or of today when `value` cannot be chosen. */
function getInitialMonth(value, minDate) {
  const isSelectable = value && (!minDate || value >= minDate);
  const date = isSelectable ? value : getLocalDate(new Date());
  return `${date.slice(0, 7)}-01`;
}

/** All dates are `YYYY-MM-DD`; `value`, `minDate` and `maxDate` are optional. */
export default function DatePicker({value, minDate, maxDate, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate} = useFormatters();
  const [month, setMonth] = useState(() => getInitialMonth(value, minDate));
  const nextMonth = addToDate(month, 1, 'months');

  function showMonth(newMonth) {
    setMonth(newMonth);
    AccessibilityInfo.announceForAccessibility(
      formatDate(newMonth, 'monthAndYear'),
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('datePicker.previousMonth')}
          disabled={Boolean(minDate) && month <= minDate}
          onPress={() => showMonth(addToDate(month, -1, 'months'))}
        />
        <AppText variant="subheading" style={styles.month}>
          {formatDate(month, 'monthAndYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('datePicker.nextMonth')}
          disabled={Boolean(maxDate) && nextMonth > maxDate}
          onPress={() => showMonth(nextMonth)}
        />
      </View>
      {/* One instance per month: the library announces its own month changes in English. */}
      <Calendar
        key={month}
        current={month}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        minDate={minDate}
        maxDate={maxDate}
        markedDates={value ? {[value]: {selected: true}} : {}}
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={{calendarBackground: colors.transparent, weekVerticalMargin: 0}}
        onDayPress={({dateString}) => onChange(dateString)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the sheet's padding, which widens the day targets.
  picker: {marginHorizontal: -20},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  month: {flex: 1, textAlign: 'center'},
});
