import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{value, label}`. */
export default function SegmentedControl({label, options, value, onChange}) {
  const {colors} = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.primaryTint}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View
              style={[
                styles.segment,
                isSelected && {backgroundColor: colors.primary},
              ]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'primary'}
                style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: RADIUS.button},
  target: {flex: 1, padding: SPACING.xs},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  label: {textAlign: 'center'},
});
