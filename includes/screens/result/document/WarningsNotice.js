import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import {describeWarning} from '../../../domain/document/documentText';
import {SPACING} from '../../../styles/theme';
import ResultText from '../components/ResultText';

export default function WarningsNotice({warnings}) {
  const {t} = useTranslation();

  if (warnings.length === 0) {
    return null;
  }
  return (
    <Notice tone="danger" title={t('documentResult.warningsTitle')}>
      <View style={styles.list}>
        {warnings.map((warning, index) => {
          const WarningText =
            warning.code === 'model_warning' ? ResultText : AppText;
          return (
            <WarningText key={index}>{describeWarning(warning, t)}</WarningText>
          );
        })}
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
});
