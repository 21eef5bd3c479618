import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme, useTone} from '../../../../hooks/useTheme';

export default function PillArtwork() {
  const {colors} = useTheme();
  const {color} = useTone('medicine');

  return (
    <Svg width={64} height={64} viewBox="0 0 64 64">
      <Circle cx="32" cy="32" r="32" fill={color} opacity={0.1} />
      <G
        fill={colors.surface}
        stroke={color}
        strokeWidth="2.5"
        strokeLinecap="round">
        <G transform="rotate(40 27 28)">
          <Rect x="19" y="9" width="16" height="38" rx="8" />
          <Path d="M19 28V17a8 8 0 0 1 16 0v11z" fill={color} />
        </G>
        <Circle cx="44" cy="43" r="9" />
        <Path d="M41 46l6-6" />
      </G>
    </Svg>
  );
}
