import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../../../../hooks/useTheme';

/** A street pattern that fills its parent until the map is shown. */
export default function StreetArtwork() {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMid slice">
        <G fill="none" stroke={colors.surface} opacity={0.5}>
          <Path
            d="M-10 70C80 84 150 20 370 48M70-10l34 220M300-10l-36 220"
            strokeWidth="10"
          />
          <Path
            d="M-10 150l380-26M-10 22l84 6M20 74l14 136M170-10l14 220M284 86l86 8M326 128l10 82"
            strokeWidth="4"
          />
        </G>
      </Svg>
    </View>
  );
}
