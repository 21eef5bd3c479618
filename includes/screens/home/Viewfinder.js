import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

const CUTOUT_RADIUS = 32;
// The scrim is a border around the cutout, wide enough to cover the screen.
const SCRIM_WIDTH = 600;
// In a lower cutout, the hint would cover the subject.
const MIN_HEIGHT_FOR_HINT = 160;

export default function Viewfinder() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);

  return (
    <View
      style={styles.cutout}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View style={[styles.scrim, {borderColor: colors.cameraScrim}]} />
      <View style={[styles.outline, {borderColor: colors.onGradient}]}>
        {height / fontScale >= MIN_HEIGHT_FOR_HINT && (
          <View style={[styles.hint, {backgroundColor: colors.cameraControl}]}>
            <AppText
              variant="captionStrong"
              color="onGradient"
              style={styles.hintText}>
              {t('home.hint')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cutout: {
    flex: 1,
    marginHorizontal: SPACING.xl,
    marginVertical: 20,
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    borderWidth: SCRIM_WIDTH,
    borderRadius: SCRIM_WIDTH + CUTOUT_RADIUS,
  },
  outline: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: CUTOUT_RADIUS,
  },
  hint: {paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADIUS.card},
  hintText: {textAlign: 'center'},
});
