import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorScreen from '../../components/ErrorScreen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import {usePdfActions} from '../../hooks/usePdfActions';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

export default function PdfViewerScreen({navigation, route}) {
  const {pdfPath, title, sourceType} = route.params;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {PdfView} = useServices();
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
        )}
      />
      <View style={styles.content}>
        <PdfView
          uri={uri}
          onPageChange={setPagePosition}
          onError={() => setHasFailed(true)}
          style={[styles.content, {backgroundColor: colors.border}]}
        />
        {pagePosition ? (
          <View
            style={[styles.position, {backgroundColor: colors.cameraControl}]}>
            <AppText variant="captionStrong" color="onGradient">
              {t('pdfViewer.pagePosition', pagePosition)}
            </AppText>
          </View>
        ) : (
          <ActivityIndicator
            aria-label={t('pdfViewer.loading')}
            style={styles.indicator}
          />
        )}
      </View>
      <ScreenFooter style={styles.footer}>
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('pdfViewer.openWith')}
          onPress={openPdf}
          style={styles.button}
        />
        <Button
          icon="share-social-outline"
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
  position: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  footer: {flexDirection: 'row', flexWrap: 'wrap'},
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
