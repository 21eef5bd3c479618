import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function CaptureAction({icon, label, isOn, ...touchableProps}) {
  const {colors} = useTheme();
  const backgroundColor = isOn ? colors.onGradient : colors.onGradientTint;

  return (
    <Touchable
      aria-label={label}
      aria-checked={isOn}
      style={styles.action}
      {...touchableProps}>
      <View style={[styles.circle, {backgroundColor}]}>
        <Icon name={icon} color={isOn ? 'gradientEnd' : 'onGradient'} />
      </View>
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
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  label: {alignSelf: 'stretch', textAlign: 'center'},
});
