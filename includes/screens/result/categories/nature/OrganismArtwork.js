import Svg, {Circle, Ellipse, G, Path} from 'react-native-svg';
import {useTheme, useTone} from '../../../../hooks/useTheme';

const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

function Mushroom({colors}) {
  return (
    <>
      <Path
        d="M45 54h14c0 10 2 18 4 26 1 6-23 6-22 0 2-8 4-16 4-26z"
        opacity={0.4}
      />
      <Path d="M21 51c0-18 15-30 31-30s31 12 31 30c0 8-62 8-62 0z" />
      <G fill={colors.surface}>
        <Circle cx="37" cy="42" r="4.5" />
        <Circle cx="53" cy="32" r="3.5" />
        <Circle cx="66" cy="44" r="5" />
      </G>
    </>
  );
}

function Flower({colors}) {
  return (
    <>
      {PETAL_ANGLES.map(angle => (
        <Ellipse
          key={angle}
          cx="52"
          cy="25"
          rx="6.5"
          ry="10"
          opacity={0.4}
          transform={`rotate(${angle} 52 38)`}
        />
      ))}
      <Path d="M50 60h4v28h-4zM51 84c-13 0-21-7-22-18 13 0 21 7 22 18zM53 80c1-11 9-17 22-17-1 11-9 17-22 17z" />
      <Circle cx="52" cy="38" r="7" fill={colors.illustrationAccent} />
    </>
  );
}

function PottedPlant({colors}) {
  return (
    <>
      <Path
        d="M50 60C33 60 24 50 23 35c16 1 26 10 27 25zM54 60c1-15 11-24 27-25-1 15-10 25-27 25z"
        opacity={0.4}
      />
      <Path d="M52 62C39 46 39 30 52 15c13 15 13 31 0 47z" />
      <Path
        d="M34 61h36v8h-3l-4 19H41l-4-19h-3z"
        fill={colors.illustrationAccent}
      />
    </>
  );
}

function PawPrint() {
  return (
    <>
      <G opacity={0.5}>
        <Ellipse cx="26" cy="50" rx="7" ry="10" transform="rotate(-25 26 50)" />
        <Ellipse cx="42" cy="33" rx="8" ry="11" transform="rotate(-8 42 33)" />
        <Ellipse cx="62" cy="33" rx="8" ry="11" transform="rotate(8 62 33)" />
        <Ellipse cx="78" cy="50" rx="7" ry="10" transform="rotate(25 78 50)" />
      </G>
      <Path d="M52 50c10 0 21 14 21 23 0 12-13 6-21 6s-21 6-21-6c0-9 11-23 21-23z" />
    </>
  );
}

const SHAPE_BY_ORGANISM_TYPE = {
  fungus: Mushroom,
  wild_plant: Flower,
  cultivated_plant: PottedPlant,
  animal: PawPrint,
};

/** A symbol for `organismType`. It is stylized so that nobody compares a specimen with it. */
export default function OrganismArtwork({organismType}) {
  const {colors} = useTheme();
  const {color} = useTone('nature');
  const Shape = SHAPE_BY_ORGANISM_TYPE[organismType];

  return (
    <Svg width={112} height={112} viewBox="-4 -4 112 112">
      <Circle cx="52" cy="52" r="56" fill={color} opacity={0.1} />
      <Circle cx="52" cy="52" r="48" fill={colors.surface} />
      <G fill={color}>
        <Shape colors={colors} />
      </G>
    </Svg>
  );
}
