import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {I18nManager, StyleSheet} from 'react-native';
import {useTheme} from '../hooks/useTheme';

const DIRECTIONAL_NAME = /^(arrow|chevron)-(back|forward)|^(open|volume)-/;

/** A decorative Ionicon. `color` is a theme token or a color from `useTone`. */
export default function Icon({name, size = 22, color = 'primary', style}) {
  const {colors} = useTheme();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_NAME.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
