import {useNavigationState, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ErrorScreen from '../../components/ErrorScreen';
import Notice from '../../components/Notice';
import {MAX_FILE_MEGABYTES, MAX_PDF_PAGE_COUNT} from '../../domain/pdfFiles';

const GENERIC_FAILURE = {key: 'generic', icon: 'alert-circle-outline'};

const FAILURE_BY_ERROR_CODE = {
  offline: {key: 'offline', icon: 'cloud-offline-outline'},
  network_error: {key: 'network', icon: 'wifi-outline'},
  request_timeout: {key: 'timeout', icon: 'hourglass-outline'},
  model_timeout: {key: 'timeout', icon: 'hourglass-outline'},
  model_unavailable: {key: 'unavailable', icon: 'construct-outline'},
  rate_limited: {key: 'rateLimited', icon: 'timer-outline'},
  unreadable_image: {key: 'unreadableImage', icon: 'image-outline'},
  preparation_timeout: {key: 'preparationTimeout', icon: 'hourglass-outline'},
  file_too_large: {key: 'fileTooLarge', icon: 'resize-outline'},
  file_empty: {key: 'fileEmpty', icon: 'document-outline'},
  file_unsupported: {key: 'fileUnsupported', icon: 'help-outline'},
  too_many_pages: {key: 'tooManyPages', icon: 'documents-outline'},
  pdf_locked: {key: 'pdfLocked', icon: 'lock-closed-outline'},
  pdf_damaged: {key: 'pdfDamaged', icon: 'bandage-outline'},
};

const LIMITS = {
  maxMegabytes: MAX_FILE_MEGABYTES,
  maxPageCount: MAX_PDF_PAGE_COUNT,
};

export default function AnalysisFailure({
  errorCode,
  isScan,
  canRetry,
  onRetry,
  onClose,
}) {
  const {t} = useTranslation();
  const {key, icon} = FAILURE_BY_ERROR_CODE[errorCode] ?? GENERIC_FAILURE;
  const route = useRoute();
  // A share opens above any screen.
  const isAboveOtherScreen = useNavigationState(
    ({routes}) => routes.findIndex(other => other.key === route.key) > 1,
  );

  return (
    <ErrorScreen
      icon={icon}
      title={t(`analysisError.${key}.title`)}
      message={t(`analysisError.${key}.message`, LIMITS)}>
      {isScan && (
        <Notice tone="success" message={t('analysisError.scanKept')} />
      )}
      {canRetry && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t(
          isAboveOtherScreen ? 'common.close' : 'analysisError.backToCamera',
        )}
        onPress={onClose}
      />
    </ErrorScreen>
  );
}
