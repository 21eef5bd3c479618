import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import RowGroup from '../../../../components/RowGroup';
import VerifiedValue from '../../../../components/VerifiedValue';
import {useTone} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import ResultText from '../../ResultText';
import ArtworkHeader from '../ArtworkHeader';
import Field from '../Field';
import PrintedText from '../PrintedText';
import PillArtwork from './PillArtwork';

function ProductHeader({productName: {value, verification}}) {
  const {t} = useTranslation();
  const {color} = useTone('medicine');

  return (
    <ArtworkHeader artwork={<PillArtwork />}>
      <VerifiedValue verification={verification} medium="package">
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

  if (!strength) {
    return <ResultText variant="heading">{name}</ResultText>;
  }
  return (
    <VerifiedValue verification={verification} medium="package">
      <View style={styles.ingredient}>
        <ResultText variant="heading" style={styles.name}>
          {name}
        </ResultText>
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
  ingredient: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  name: {maxWidth: '100%'},
  strength: {alignSelf: 'center'},
});
