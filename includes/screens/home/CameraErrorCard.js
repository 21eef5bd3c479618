import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import {useServices} from '../../hooks/useServices';
import {RADIUS, SPACING} from '../../styles/theme';

/** `status` is `denied`, `missing` or `failed`. */
export default function CameraErrorCard({status, onRetry}) {
  const {t} = useTranslation();
  const {systemSettings} = useServices();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <EmptyState
          icon="camera-outline"
          titleVariant="heading"
          title={t(`home.camera.${status}.title`)}
          message={t(`home.camera.${status}.message`)}
        />
        {status === 'denied' && (
          <Button
            label={t('common.openSettings')}
            onPress={() => systemSettings.openAppSettings()}
          />
        )}
        {status === 'failed' && (
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: SPACING.lg,
  },
  card: {padding: 20, borderRadius: RADIUS.sheet},
});
