import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';

const CIRCLE_RADII = [190, 140, 95, 52];
const OUTER_RADIUS = CIRCLE_RADII[0];

/** Fills its parent with the navy gradient. */
export default function GradientBackground({hasCircles = false}) {
  const {colors} = useTheme();
  const gradientId = useId();

  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.background,
        {backgroundColor: colors.gradientEnd},
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={colors.gradientStart} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
      {hasCircles && (
        <View style={styles.circles}>
          <Svg width={OUTER_RADIUS * 2} height={OUTER_RADIUS * 2}>
            {CIRCLE_RADII.map(radius => (
              <Circle
                key={radius}
                cx={OUTER_RADIUS}
                cy={OUTER_RADIUS}
                r={radius}
                fill={colors.onGradient}
                opacity={0.032}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  background: {overflow: 'hidden', pointerEvents: 'none'},
  circles: {position: 'absolute', top: -160, end: -170},
});
