import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme, useTone} from '../../../../hooks/useTheme';

const BOTTLE =
  'M36 16h12v14c0 9 10 11 10 24v48a4 4 0 0 1-4 4H30a4 4 0 0 1-4-4V54c0-13 10-15 10-24z';
const GLASS_BOWL = 'M70 44h22c6 18 4 36-11 36S64 62 70 44z';
const GLASS_CONTENT = 'M70 61h22c0 9-3 15-11 15s-11-6-11-15z';
const GLASS_STEM = 'M81 80v25M71 105h20';

export default function WineArtwork() {
  const {colors} = useTheme();
  const {color} = useTone('wine');

  return (
    <Svg width={112} height={112} viewBox="0 0 112 112">
      <Circle cx="56" cy="58" r="54" fill={color} opacity={0.08} />
      <Circle cx="56" cy="58" r="38" fill={color} opacity={0.08} />
      <Path d={BOTTLE} fill={color} />
      <Rect
        x="35"
        y="4"
        width="14"
        height="16"
        rx="3"
        fill={colors.illustrationAccent}
      />
      <Rect x="30" y="60" width="24" height="30" rx="3" fill={colors.surface} />
      <G
        stroke={color}
        strokeWidth="2.5"
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M36 71h12M39 79h6" />
        <Path d={GLASS_BOWL} fill={colors.surface} />
        <Path d={GLASS_STEM} />
      </G>
      <Path d={GLASS_CONTENT} fill={color} opacity={0.45} />
    </Svg>
  );
}
