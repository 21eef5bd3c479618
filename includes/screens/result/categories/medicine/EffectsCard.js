import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../../components/AppText';
import RowGroup from '../../../../components/RowGroup';
import StatusLabel from '../../../../components/StatusLabel';
import {SPACING} from '../../../../styles/theme';
import Field from '../../components/Field';
import ItemList from '../../components/ItemList';
import ResultText from '../../components/ResultText';

/** An empty field stays visible, so that it is not read as "no side effects". */
export default function EffectsCard({facts: {use, sideEffects}}) {
  const {t} = useTranslation();
  const fallbackText = <AppText>{t('medicine.noInformation')}</AppText>;

  return (
    <RowGroup>
      <Field label={t('medicine.use')}>
        {use ? <ResultText>{use}</ResultText> : fallbackText}
      </Field>
      <Field label={t('medicine.sideEffects')} style={styles.sideEffects}>
        {sideEffects.length > 0 ? (
          <ItemList items={sideEffects} />
        ) : (
          fallbackText
        )}
      </Field>
      <View style={styles.note}>
        <StatusLabel
          icon="information-circle-outline"
          color="muted"
          label={t('medicine.generalInformation')}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  sideEffects: {gap: SPACING.xs},
  note: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
