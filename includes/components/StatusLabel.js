import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A small icon and caption in one color, below the value that it describes. */
export default function StatusLabel({icon, color, label}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <AppText variant="caption" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs},
  icon: {marginTop: 1},
  label: {flexShrink: 1},
});
