import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import RowGroup from '../../../../components/RowGroup';
import {getTextDirection} from '../../../../domain/languages';
import {useTone} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import Field from '../../components/Field';
import PrintedText from '../../components/PrintedText';
import ResultText from '../../components/ResultText';
import VerifiedValue from '../../components/VerifiedValue';
import {useResult} from '../../useResult';
import ArtworkHeader from '../ArtworkHeader';
import PillArtwork from './PillArtwork';

function ProductHeader({productName: {value, verification}}) {
  const {t} = useTranslation();
  const {color} = useTone('medicine');

  return (
    <ArtworkHeader name={value} artwork={<PillArtwork />}>
      <VerifiedValue verification={verification}>
        <AppText variant="caption" color="muted">
          {t('medicine.productName')}
        </AppText>
        <PrintedText variant="heading" color={color}>
          {value}
        </PrintedText>
      </VerifiedValue>
    </ArtworkHeader>
  );
}

function Ingredient({ingredient: {name, strength, verification}}) {
  const {color} = useTone('medicine');
  const direction = getTextDirection(useResult().analysis.language);

  if (!strength) {
    return <ResultText variant="heading">{name}</ResultText>;
  }
  return (
    <VerifiedValue verification={verification}>
      <View style={[styles.ingredient, {direction}]}>
        <ResultText variant="heading">{name}</ResultText>
        <PrintedText variant="heading" color={color} style={styles.strength}>
          {strength}
        </PrintedText>
      </View>
    </VerifiedValue>
  );
}

/** The facts that the package prints: product name, ingredients and strengths. */
export default function PackageCard({facts: {productName, activeIngredients}}) {
  const {t} = useTranslation();

  return (
    <RowGroup>
      {productName && <ProductHeader productName={productName} />}
      <Field
        label={t(
          activeIngredients.length > 1
            ? 'medicine.ingredients'
            : 'medicine.ingredient',
        )}>
        <View style={styles.ingredients}>
          {activeIngredients.length === 0 && (
            <AppText>{t('medicine.noIngredient')}</AppText>
          )}
          {activeIngredients.map((ingredient, index) => (
            <Ingredient key={index} ingredient={ingredient} />
          ))}
        </View>
      </Field>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  ingredients: {gap: SPACING.md},
  ingredient: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  strength: {alignSelf: 'center'},
});
