import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import {getTextDirection} from '../../../../domain/languages';
import {useTone} from '../../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../../styles/theme';
import ResultText from '../../components/ResultText';
import {useResult} from '../../useResult';

export default function PairingsCard() {
  const {t} = useTranslation();
  const {analysis, reply} = useResult();
  const {color, tint} = useTone('wine');
  const direction = getTextDirection(analysis.language);
  const pairings = reply.details.pairings.filter(text => text.trim() !== '');

  if (pairings.length === 0) {
    return null;
  }
  return (
    <Card title={t('wine.pairings')}>
      <View style={[styles.list, {direction}]}>
        {pairings.map((pairing, index) => (
          <View key={index} style={[styles.tag, {backgroundColor: tint}]}>
            <Icon name="heart" size={16} color={color} />
            <ResultText style={styles.text}>{pairing}</ResultText>
          </View>
        ))}
      </View>
    </Card>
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
  text: {flexShrink: 1, minWidth: 0},
});
