import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ErrorScreen from '../../components/ErrorScreen';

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
};

export default function AnalysisFailure({
  errorCode,
  canRetry,
  onRetry,
  onClose,
}) {
  const {t} = useTranslation();
  const {key, icon} = FAILURE_BY_ERROR_CODE[errorCode] ?? GENERIC_FAILURE;

  return (
    <ErrorScreen
      icon={icon}
      title={t(`analysisError.${key}.title`)}
      message={t(`analysisError.${key}.message`)}>
      {canRetry && (
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t('analysisError.backToCamera')}
        onPress={onClose}
      />
    </ErrorScreen>
  );
}
