import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import {
  describeGrapes,
  describeVintage,
} from '../../../../domain/wine/wineWording';
import {useTone} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import Field from '../../components/Field';
import PrintedText from '../../components/PrintedText';
import ResultText from '../../components/ResultText';
import {useResult} from '../../useResult';
import ArtworkHeader from '../ArtworkHeader';
import WineArtwork from './WineArtwork';

const MIN_COLUMN_WIDTH = 140;
const MAX_FIGURE_LENGTH = 10;

function WineFact({fact: {label, value, note}}) {
  const {fontScale} = useWindowDimensions();
  const isLong = value?.length > MAX_FIGURE_LENGTH;
  const flexBasis = isLong ? '100%' : MIN_COLUMN_WIDTH * fontScale;

  return (
    <Field label={label} style={[styles.fact, {flexBasis}]}>
      {value && (
        <ResultText variant={isLong ? 'bodyStrong' : 'figure'}>
          {value}
        </ResultText>
      )}
      {note && (
        <AppText
          variant={value ? 'caption' : 'body'}
          color={value ? 'muted' : 'text'}>
          {note}
        </AppText>
      )}
    </Field>
  );
}

export default function WineLabelCard() {
  const {t} = useTranslation();
  const {color} = useTone('wine');
  const {title, details} = useResult().reply;
  const name = details.name.trim() || title;

  return (
    <Card isPadded={false}>
      <ArtworkHeader name={name} artwork={<WineArtwork />}>
        <PrintedText variant="heading" color={color}>
          {name}
        </PrintedText>
        {Boolean(details.origin) && <ResultText>{details.origin}</ResultText>}
      </ArtworkHeader>
      <View style={styles.facts}>
        <WineFact fact={describeGrapes(details, t)} />
        <WineFact fact={describeVintage(details, t)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', flexWrap: 'wrap', paddingTop: SPACING.xs},
  fact: {flexGrow: 1, flexShrink: 1, alignItems: 'flex-start'},
});
