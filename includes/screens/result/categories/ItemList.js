import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import {getTextDirection} from '../../../domain/languages';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTone} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import ResultText from '../ResultText';
import {useResult} from '../useResult';

/** A bulleted or numbered list of strings from the reply. */
export default function ItemList({items, isNumbered = false}) {
  const {analysis} = useResult();
  const {formatNumber} = useFormatters(analysis.language);
  const {color, tint} = useTone(analysis.category);
  const direction = getTextDirection(analysis.language);

  return (
    <View style={isNumbered ? styles.numberedList : styles.list}>
      {items.map((item, index) => (
        <View key={index} style={[styles.item, {direction}]}>
          {isNumbered ? (
            <View style={[styles.number, {backgroundColor: tint}]}>
              <AppText
                variant="captionStrong"
                color={color}
                language={analysis.language}>
                {formatNumber(index + 1)}
              </AppText>
            </View>
          ) : (
            <Icon name="ellipse" size={8} color={color} style={styles.bullet} />
          )}
          <ResultText style={styles.text}>{item}</ResultText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  numberedList: {gap: SPACING.md},
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  bullet: {marginTop: SPACING.sm},
  text: {flex: 1, minWidth: 0},
});
