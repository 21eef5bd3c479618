import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTone} from '../../../hooks/useTheme';
import {SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';

// Below this window width, divided by the font scale, words would break beside the artwork.
const MIN_ROW_LAYOUT_WIDTH = 300;

/** The tinted top of a card: `children` beside `artwork`, or below it when space is short. */
export default function ArtworkHeader({artwork, children}) {
  const {analysis} = useResult();
  const {tint} = useTone(analysis.category);
  const {width, fontScale} = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_LAYOUT_WIDTH;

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
