import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useTheme} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../../styles/typography';

const ICON_SIZE = 24;

/** An icon above its label. */
export default function ActionButton({
  icon,
  label,
  isPrimary = false,
  isBusy = false,
  ...touchableProps
}) {
  const {colors} = useTheme();
  const color = isPrimary ? 'onPrimary' : 'primary';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[styles.button, isPrimary && {backgroundColor: colors.primary}]}
      {...touchableProps}>
      <View aria-hidden style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator size={20} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
      </View>
      <AppText
        variant="iconLabel"
        color={color}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  icon: {height: ICON_SIZE + SPACING.xs, justifyContent: 'center'},
  label: {alignSelf: 'stretch', textAlign: 'center'},
});
