import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import ErrorScreen from '../../components/ErrorScreen';
import ScreenHeader from '../../components/ScreenHeader';
import {useLeaveConfirmation} from '../../hooks/useLeaveConfirmation';
import {useOwnRoute} from '../../hooks/useOwnRoute';
import {useScanSession} from '../../hooks/useScanSession';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import PageEditor from './PageEditor';

export default function ScannerScreen({route}) {
  const {t} = useTranslation();
  const {closeRoute, replaceRoute} = useOwnRoute();
  const session = useScanSession({onCancel: closeRoute, onSave: analyzeScan});
  const pageCount = session.pageUris.length;
  const {isConfirmingLeave, confirmLeave, cancelLeave} = useLeaveConfirmation(
    pageCount > 0,
  );

  function analyzeScan(scan) {
    replaceRoute('Analyzing', {
      source: {sourceType: 'scan', ...scan},
      category: route.params.category,
    });
  }

  function discardScan() {
    session.abortSession();
    confirmLeave();
  }

  if (session.status === 'failed') {
    return (
      <ErrorScreen
        icon="scan-outline"
        title={t('scanner.failed.title')}
        message={t('scanner.failed.message')}>
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={session.scanPages}
        />
        <Button
          variant="secondary"
          label={t('analysisError.backToCamera')}
          onPress={closeRoute}
        />
      </ErrorScreen>
    );
  }
  if (pageCount === 0 && session.status === 'editing') {
    return (
      <ErrorScreen
        icon="scan-outline"
        title={t('scanner.empty.title')}
        message={t('scanner.empty.message')}>
        <Button
          icon="add-circle-outline"
          label={t('scanner.addPage')}
          onPress={session.scanPages}
        />
      </ErrorScreen>
    );
  }
  return (
    <>
      <ScreenHeader title={t('home.scan')}>
        <AppText
          variant="caption"
          color="onGradientMuted"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {pageCount > 0
            ? t('scanner.summary', {count: pageCount})
            : t('scanner.opening')}
        </AppText>
      </ScreenHeader>
      {pageCount > 0 ? (
        <PageEditor session={session} />
      ) : (
        <ActivityIndicator
          aria-label={t('scanner.opening')}
          style={styles.indicator}
        />
      )}
      <ConfirmationSheet
        isOpen={isConfirmingLeave}
        title={t('scanner.discard.title')}
        message={t('scanner.discard.message', {count: pageCount})}
        confirmLabel={t('scanner.discard.confirm')}
        onConfirm={discardScan}
        onClose={cancelLeave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
});
