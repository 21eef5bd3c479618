import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTone} from '../../../hooks/useTheme';
import {SPACING} from '../../../styles/theme';
import {
  CARD_INSET_WIDTH,
  estimateLongestWordWidth,
} from '../components/textWidth';
import {useResult} from '../useResult';

// The widest artwork, with the gap beside it.
const ARTWORK_COLUMN_WIDTH = 124;
const MIN_CONTENT_WIDTH = 120;

/** The tinted top of a card: `children` beside `artwork`, or below it when their heading, `name`, would break inside a word. */
export default function ArtworkHeader({name, artwork, children}) {
  const {analysis} = useResult();
  const {tint} = useTone(analysis.category);
  const {width, fontScale} = useWindowDimensions();
  const wordWidth = estimateLongestWordWidth(name, {
    variant: 'heading',
    language: analysis.language,
  });
  const isRow =
    Math.max(wordWidth, MIN_CONTENT_WIDTH) * fontScale <=
    width - CARD_INSET_WIDTH - ARTWORK_COLUMN_WIDTH;

  return (
    <View style={[styles.header, isRow && styles.row, {backgroundColor: tint}]}>
      <View aria-hidden>{artwork}</View>
      <View style={[styles.content, isRow && styles.rowContent]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {padding: SPACING.lg, gap: SPACING.md},
  row: {flexDirection: 'row-reverse', alignItems: 'center'},
  content: {gap: SPACING.xs},
  rowContent: {flex: 1},
});
