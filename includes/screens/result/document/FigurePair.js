import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {describeMainAmount} from '../../../domain/document/documentText';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLanguage} from '../../../hooks/useLanguage';
import {useTheme} from '../../../hooks/useTheme';
import {SPACING} from '../../../styles/theme';
import {CARD_INSET_WIDTH, estimateTextWidth} from '../components/textWidth';
import AmountFigure from './AmountFigure';
import DeadlineFigure from './DeadlineFigure';

const MIN_TWO_COLUMN_WIDTH = 360;
const COLUMN_GAP = 2 * SPACING.md + 1;

/** The amount beside its due date, or above it where two columns do not fit. */
export default function FigurePair({facts, now}) {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const formatters = useFormatters();
  const language = useLanguage();
  const amountWidth = estimateTextWidth(describeMainAmount(facts, formatters), {
    variant: 'figure',
    language,
  });
  const columnWidth = (width - CARD_INSET_WIDTH - COLUMN_GAP) / 2;
  // An amount wider than its column would break between its digits.
  const hasTwoColumns =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH &&
    amountWidth * fontScale <= columnWidth;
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
