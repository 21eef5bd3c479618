import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryTint', foreground: 'primary'},
  danger: {background: 'danger', foreground: 'onPrimary'},
  onGradient: {background: 'onGradientTint', foreground: 'onGradient'},
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, {backgroundColor: colors[background]}, style]}
      {...touchableProps}>
      {isBusy && <ActivityIndicator size={18} color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
