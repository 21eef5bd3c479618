import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ScreenFooter from '../../../components/ScreenFooter';
import {usePdfExport} from '../../../hooks/usePdfExport';
import {useResultText} from '../../../hooks/useResultText';
import {useTextActions} from '../../../hooks/useTextActions';
import {SPACING} from '../../../styles/theme';
import {useResult} from '../useResult';
import ActionButton from './ActionButton';
import ReadAloudButton from './ReadAloudButton';

/** One row, which wraps after Read aloud only when long labels meet large text. */
export default function ActionBar() {
  const {t} = useTranslation();
  const {analysis} = useResult();
  const {getPlainText, getSpeechText} = useResultText(analysis);
  const {copyText, shareText} = useTextActions();
  const {isExporting, exportPdf} = usePdfExport(analysis);

  return (
    <ScreenFooter style={styles.bar}>
      <ReadAloudButton language={analysis.language} getText={getSpeechText} />
      <View style={styles.actions}>
        <ActionButton
          icon="copy-outline"
          label={t('common.copy')}
          aria-label={t('resultActions.copy')}
          onPress={() => copyText(getPlainText())}
        />
        <ActionButton
          icon="share-social-outline"
          label={t('common.share')}
          aria-label={t('resultActions.share')}
          onPress={() => shareText(getPlainText())}
        />
        <ActionButton
          icon="download-outline"
          label={t('resultActions.pdf')}
          aria-label={t('resultActions.exportPdf')}
          isBusy={isExporting}
          onPress={exportPdf}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 0,
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  actions: {flexDirection: 'row', flexGrow: 3, flexShrink: 1},
});
