import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme, useTone} from '../../../../hooks/useTheme';

const DISTANT_BUILDINGS =
  'M0 120V92h22V80h22v40zM86 120V70l14-13 14 13v14h12v36zM252 86V68h22v18zM286 86V62h6l8-30 8 30h6v24zM342 120V96h18v24z';
const CLOCK_TOWER = 'M50 120V50h-3l18-32 18 32h-3v70z';
const AQUEDUCT =
  'M240 120V86h102v34h-10v-13a10 10 0 0 0-20 0v13h-11v-13a10 10 0 0 0-20 0v13h-11v-13a10 10 0 0 0-20 0v13z';
const DOME = 'M152 72V56a28 28 0 0 1 24-28v-7l4-9 4 9v7a28 28 0 0 1 24 28v16z';
const PORTICO = 'M130 78l50-22 50 22v5H130zM132 111h96v4h6v5H126v-5h6z';
const COLUMNS = 'M141 86v22M156 86v22M171 86v22M189 86v22M204 86v22M219 86v22';

/** A generic skyline, which depicts no real landmark. */
export default function SkylineArtwork() {
  const {colors} = useTheme();
  const {color, tint} = useTone('landmark');

  return (
    <View aria-hidden style={[styles.artwork, {backgroundColor: tint}]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 120">
        <Circle cx="250" cy="38" r="13" fill={colors.illustrationAccent} />
        <G fill={color}>
          <Circle cx="180" cy="120" r="116" opacity={0.05} />
          <Circle cx="180" cy="120" r="80" opacity={0.06} />
          <Path d={DISTANT_BUILDINGS} opacity={0.18} />
          <Path d={CLOCK_TOWER} opacity={0.45} />
          <Path d={AQUEDUCT} opacity={0.45} />
          <Path d={DOME} opacity={0.6} />
          <Path d={PORTICO} />
        </G>
        <Path d={COLUMNS} stroke={color} strokeWidth="7" />
        <Circle cx="180" cy="71" r="4" fill={tint} />
        <Circle cx="65" cy="63" r="7" fill={tint} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {aspectRatio: 3},
});
