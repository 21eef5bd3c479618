import {useEffect} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import Icon from '../../components/Icon';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../styles/theme';

const ROTATION_DURATION_MS = 1400;
const VIEW_BOX = '-50 -50 100 100';
const RING_RADIUS = 31;
const MIN_SIZE = 170;
// The title, the steps and Cancel need about this much of the window.
const TEXT_HEIGHT = 450;

/** A progress ring around the captured image, or around a document icon without one. */
export default function ImageSpinner({imageUri}) {
  const {colors} = useTheme();
  const {width, height, fontScale} = useWindowDimensions();
  const freeHeight = Math.max(MIN_SIZE, height - TEXT_HEIGHT * fontScale);
  const size = Math.min(width - SPACING.xxl, freeHeight);
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotation.value}deg`}],
  }));

  useEffect(() => {
    rotation.value = withRepeat(
      withTiming(360, {duration: ROTATION_DURATION_MS, easing: Easing.linear}),
      -1,
    );
  }, [rotation]);

  return (
    <View aria-hidden style={[styles.spinner, {width: size, height: size}]}>
      <Svg viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle r="50" fill={colors.onGradient} opacity={0.03} />
        <Circle r="41" fill={colors.onGradient} opacity={0.045} />
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.onGradientTint}
          strokeWidth="1.2"
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg viewBox={VIEW_BOX} width={size} height={size}>
          <Circle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.onGradient}
            strokeWidth="1.2"
            strokeLinecap="round"
            strokeDasharray="50 200"
          />
        </Svg>
      </Animated.View>
      {imageUri ? (
        <Image source={{uri: imageUri}} fadeDuration={0} style={styles.image} />
      ) : (
        <Icon name="document-text" size={size * 0.3} color="onGradient" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  image: {width: '31%', height: '42%', borderRadius: 8},
});
