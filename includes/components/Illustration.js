import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';
import Icon from './Icon';

const VIEW_BOX = {width: 240, height: 196};
const LENS_CENTER = {x: 152, y: 118};

/** A page under a magnifier whose lens shows the Ionicon `icon`. */
export default function Illustration({icon, scale = 1}) {
  const {colors} = useTheme();
  const size = {width: VIEW_BOX.width * scale, height: VIEW_BOX.height * scale};
  // A transform, unlike `start` or `left`, does not mirror in RTL layouts.
  const lensTransform = [
    {translateX: (LENS_CENTER.x - VIEW_BOX.width / 2) * scale},
    {translateY: (LENS_CENTER.y - VIEW_BOX.height / 2) * scale},
  ];

  return (
    <View aria-hidden style={size}>
      <Svg {...size} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <G strokeLinecap="round">
          <Circle
            cx="120"
            cy="98"
            r="92"
            fill={colors.illustrationFill}
            opacity={0.25}
          />
          <Circle
            cx="120"
            cy="98"
            r="60"
            fill={colors.illustrationFill}
            opacity={0.4}
          />
          <G transform="rotate(-8 104 96)">
            <Rect
              x="58"
              y="38"
              width="92"
              height="120"
              rx="10"
              fill={colors.surface}
              stroke={colors.illustrationStroke}
              strokeWidth="2.5"
            />
            <Path
              d="M76 60h34M76 78h56M76 94h56M76 110h24"
              stroke={colors.illustrationFill}
              strokeWidth="6"
            />
          </G>
          <Path
            d="M14 176h214"
            stroke={colors.illustrationFill}
            strokeWidth="8"
          />
          <Path
            d="M201 36v16M193 44h16M29 80v10M24 85h10"
            stroke={colors.illustrationStroke}
            strokeWidth="3"
          />
          <Circle cx="219" cy="88" r="4" fill={colors.illustrationAccent} />
          <Path d="M178 146l20 21" stroke={colors.primary} strokeWidth="12" />
          <Circle
            cx={LENS_CENTER.x}
            cy={LENS_CENTER.y}
            r="35"
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth="7"
          />
        </G>
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.lens,
          {transform: lensTransform},
        ]}>
        <Icon name={icon} size={36 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {alignItems: 'center', justifyContent: 'center'},
});
