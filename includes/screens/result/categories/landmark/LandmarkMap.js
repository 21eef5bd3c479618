import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Icon from '../../../../components/Icon';
import {useMapLoading} from '../../../../hooks/useMapLoading';
import {useServices} from '../../../../hooks/useServices';
import {useTone} from '../../../../hooks/useTheme';
import {SPACING} from '../../../../styles/theme';
import StreetArtwork from './StreetArtwork';

/** Mounts the map only after a tap, because mounting it contacts Google. */
export default function LandmarkMap({name, coordinates}) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {color, tint} = useTone('landmark');
  const {status, startLoading, finishLoading} = useMapLoading();

  return (
    <View style={[styles.container, {backgroundColor: tint}]}>
      <StreetArtwork />
      {(status === 'loading' || status === 'loaded') && (
        <View
          accessible
          role="img"
          aria-label={t('landmark.map.label', {name})}
          style={StyleSheet.absoluteFill}>
          <MapView
            coordinates={coordinates}
            onLoaded={finishLoading}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {status === 'idle' && (
        <>
          <Icon name="location" size={36} color={color} />
          <Button
            icon="map-outline"
            label={t('landmark.map.show')}
            onPress={startLoading}
          />
          <AppText variant="caption" color="muted" style={styles.message}>
            {t('landmark.map.privacy')}
          </AppText>
        </>
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('landmark.map.loading')}
          color={color}
        />
      )}
      {status === 'failed' && (
        <>
          <Icon name="cloud-offline-outline" size={36} color={color} />
          <AppText role="alert" style={styles.message}>
            {t('landmark.map.failed')}
          </AppText>
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={startLoading}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  message: {textAlign: 'center'},
});
