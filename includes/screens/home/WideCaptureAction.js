import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

/** A capture action with its label beside the icon, for a row of its own. */
export default function WideCaptureAction({icon, label, ...touchableProps}) {
  const {colors} = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[styles.action, {backgroundColor: colors.onGradientTint}]}
      {...touchableProps}>
      <Icon name={icon} size={18} color="onGradient" />
      <AppText
        variant="iconLabel"
        color="onGradient"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1},
});
