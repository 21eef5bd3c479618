import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import {getTextDirection} from '../../../domain/languages';
import {useTone} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import ResultText from '../ResultText';
import {useResult} from '../useResult';

/** Short strings from the reply as wrapping tags in the category's color. */
export default function TagList({items, icon}) {
  const {analysis} = useResult();
  const {color, tint} = useTone(analysis.category);
  const direction = getTextDirection(analysis.language);

  return (
    <View style={[styles.list, {direction}]}>
      {items.map((item, index) => (
        <View key={index} style={[styles.tag, {backgroundColor: tint}]}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <ResultText style={styles.text}>{item}</ResultText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  text: {flexShrink: 1},
});
