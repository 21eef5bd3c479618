import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {useWindowConstraints} from '../hooks/useWindowConstraints';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` is a list of `{value, label}`. */
export default function SegmentedControl({label, options, value, onChange}) {
  const {colors} = useTheme();
  const {isExtraNarrow} = useWindowConstraints();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isExtraNarrow && styles.row,
        {backgroundColor: colors.primaryTint},
      ]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isExtraNarrow && styles.rowTarget]}>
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
  track: {borderRadius: RADIUS.button},
  row: {flexDirection: 'row'},
  target: {padding: SPACING.xs},
  rowTarget: {flex: 1},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  label: {textAlign: 'center'},
});
