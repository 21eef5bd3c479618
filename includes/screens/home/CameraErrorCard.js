import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {useServices} from '../../hooks/useServices';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

/** Has no illustration, so that the card's button stays in view in a short window. */
function CompactMessage({title, message}) {
  const textProps = {
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
    style: styles.compactText,
  };

  return (
    <>
      <AppText role="heading" variant="subheading" {...textProps}>
        {title}
      </AppText>
      <AppText variant="detail" color="muted" {...textProps}>
        {message}
      </AppText>
    </>
  );
}

/** `status` is `denied`, `missing` or `failed`. */
export default function CameraErrorCard({status, onRetry}) {
  const {t} = useTranslation();
  const {systemSettings} = useServices();
  const {isShort} = useWindowConstraints();
  const messageProps = {
    title: t(`home.camera.${status}.title`),
    message: t(`home.camera.${status}.message`),
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={[styles.card, isShort && styles.compactCard]}>
        {isShort ? (
          <CompactMessage {...messageProps} />
        ) : (
          <EmptyState
            icon="camera-outline"
            titleVariant="heading"
            {...messageProps}
          />
        )}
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
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  card: {padding: 20, borderRadius: RADIUS.sheet},
  compactCard: {padding: SPACING.lg, gap: SPACING.sm},
  compactText: {textAlign: 'center'},
});
