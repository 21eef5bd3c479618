import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import {addToDate} from '../../../../domain/deadlines/calendar';
import {useFormatters} from '../../../../hooks/useFormatters';
import {SPACING} from '../../../../styles/theme';

const MONDAY_DATE = '2024-01-01';
const WEEK_DATES = Array.from({length: 7}, (_, index) =>
  addToDate(MONDAY_DATE, index, 'days'),
);

export default function WeekdayHeader() {
  const {formatDate} = useFormatters();

  return (
    <View aria-hidden style={styles.row}>
      {WEEK_DATES.map(date => (
        <AppText
          key={date}
          variant="captionStrong"
          color="muted"
          style={styles.weekday}>
          {formatDate(date, 'narrowWeekday')}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingVertical: SPACING.sm},
  weekday: {flex: 1, textAlign: 'center'},
});
