import {Pressable, StyleSheet} from 'react-native';
import {DISABLED_OPACITY, MIN_TOUCH_SIZE} from '../styles/theme';

/** The base of every control: a role, press feedback and the minimum touch size. */
export default function Touchable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.7},
  disabled: {opacity: DISABLED_OPACITY},
});
