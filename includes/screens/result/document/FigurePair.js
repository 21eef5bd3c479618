import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../../hooks/useTheme';
import {SPACING} from '../../../styles/theme';
import AmountFigure from './AmountFigure';
import DeadlineFigure from './DeadlineFigure';

const MIN_TWO_COLUMN_WIDTH = 360;
// A longer amount would break between its digits in half of the card.
const MAX_TWO_COLUMN_AMOUNT = 99999.99;

/** The amount beside its due date, or above it where two columns do not fit. */
export default function FigurePair({facts, now}) {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH &&
    facts.amount.value <= MAX_TWO_COLUMN_AMOUNT;
  const columnStyle = hasTwoColumns && styles.column;

  return (
    <View style={[styles.pair, hasTwoColumns && styles.row]}>
      <AmountFigure facts={facts} style={columnStyle} />
      <View style={[styles.divider, {backgroundColor: colors.border}]} />
      <DeadlineFigure
        deadline={facts.primaryDeadline}
        now={now}
        style={columnStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  column: {flex: 1},
  divider: {minWidth: 1, minHeight: 1},
});
