import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import {useWindowConstraints} from '../../../hooks/useWindowConstraints';
import {getTextDirection} from '../../../domain/languages';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTone} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';
import ResultText from './ResultText';

const NUMBER_SIZE = 24;
const MAX_NUMBER_SCALE = 1.6;

/** A bulleted or numbered list of strings from the reply. */
export default function ItemList({items, isNumbered = false}) {
  const {analysis} = useResult();
  const {formatNumber} = useFormatters(analysis.language);
  const {color, tint} = useTone(analysis.category);
  const {fontScale} = useWindowDimensions();
  const numberSize = NUMBER_SIZE * Math.min(fontScale, MAX_NUMBER_SCALE);
  const {isExtraNarrow} = useWindowConstraints();
  const isStacked = isNumbered && isExtraNarrow;
  const direction = getTextDirection(analysis.language);

  return (
    <View style={isNumbered ? styles.numberedList : styles.list}>
      {items.map((item, index) => (
        <View
          key={index}
          style={[isStacked ? styles.stackedItem : styles.item, {direction}]}>
          {isNumbered ? (
            <View
              style={[
                styles.number,
                {
                  minWidth: numberSize,
                  minHeight: numberSize,
                  backgroundColor: tint,
                },
              ]}>
              <AppText
                variant="captionStrong"
                color={color}
                language={analysis.language}>
                {formatNumber(index + 1)}
              </AppText>
            </View>
          ) : (
            <AppText
              aria-hidden
              variant="bodyStrong"
              color={color}
              language={analysis.language}>
              •
            </AppText>
          )}
          <ResultText style={!isStacked && styles.text}>{item}</ResultText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  numberedList: {gap: SPACING.md},
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  stackedItem: {alignItems: 'flex-start'},
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: {flex: 1, minWidth: 0},
});
