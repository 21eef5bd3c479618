import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function FilterChip({label, icon, isActive, ...touchableProps}) {
  const {colors} = useTheme();
  const foreground = isActive ? 'onPrimary' : 'text';
  const chipColors = {
    backgroundColor: isActive ? colors.primary : colors.surface,
    borderColor: isActive ? colors.primary : colors.border,
  };

  return (
    <Touchable aria-label={label} style={styles.target} {...touchableProps}>
      <View style={[styles.chip, chipColors]}>
        <AppText
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {maxWidth: '100%', paddingVertical: SPACING.xs},
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  label: {flexShrink: 1},
});
