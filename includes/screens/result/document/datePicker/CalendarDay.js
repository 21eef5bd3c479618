import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useTheme} from '../../../../hooks/useTheme';
import {RADIUS} from '../../../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../../../styles/typography';

/** The calendar's `dayComponent`. The library's own has English labels and a 32-point target. */
export default function CalendarDay({date, state, marking, onPress}) {
  const {colors} = useTheme();
  const {formatDate, formatNumber} = useFormatters();
  const isSelected = Boolean(marking?.selected);
  const isToday = state === 'today';

  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'long')}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={styles.target}>
      <View
        style={[
          styles.circle,
          isToday && {backgroundColor: colors.primaryTint},
          isSelected && {backgroundColor: colors.primary},
        ]}>
        {/* Larger numbers of adjacent days would touch. */}
        <AppText
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}>
          {formatNumber(date.day)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven columns of the minimum width do not fit 320 points.
  target: {
    minWidth: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    minWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
