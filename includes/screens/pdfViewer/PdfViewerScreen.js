import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorScreen from '../../components/ErrorScreen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {usePdfActions} from '../../hooks/usePdfActions';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function PdfViewerScreen({navigation, route}) {
  const {pdfPath, title, sourceType} = route.params;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {PdfView} = useServices();
  const {isNarrow} = useWindowConstraints();
  const {uri, sharePdf, openPdf} = usePdfActions({pdfPath, title});
  const [pagePosition, setPagePosition] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <ErrorScreen
        icon="document-outline"
        title={t('pdfViewer.failed.title')}
        message={t('pdfViewer.failed.message')}>
        <Button
          label={t('pdfViewer.backToResult')}
          onPress={() => navigation.goBack()}
        />
      </ErrorScreen>
    );
  }
  return (
    <>
      <ScreenHeader
        title={t(
          sourceType === 'scan' ? 'pdfViewer.scanTitle' : 'pdfViewer.title',
        )}>
        <AppText
          variant="caption"
          color="onGradientMuted"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {pagePosition
            ? t('pdfViewer.pagePosition', pagePosition)
            : t('pdfViewer.loading')}
        </AppText>
      </ScreenHeader>
      <View style={styles.content}>
        <PdfView
          uri={uri}
          onPageChange={setPagePosition}
          onError={() => setHasFailed(true)}
          style={[styles.content, {backgroundColor: colors.border}]}
        />
        {!pagePosition && (
          <ActivityIndicator
            aria-label={t('pdfViewer.loading')}
            style={styles.indicator}
          />
        )}
      </View>
      <ScreenFooter style={styles.footer}>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'open-outline'}
          label={t('pdfViewer.openWith')}
          onPress={openPdf}
          style={styles.button}
        />
        <Button
          icon={isNarrow ? undefined : 'share-social-outline'}
          label={t('common.share')}
          onPress={sharePdf}
          style={styles.button}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  indicator: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  footer: {flexDirection: 'row', flexWrap: 'wrap'},
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
