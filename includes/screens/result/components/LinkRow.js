import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../styles/theme';

/** A row that opens a website or another screen. `icon` is at its end. */
export default function LinkRow({label, description, icon, ...touchableProps}) {
  return (
    <Touchable aria-label={label} style={styles.row} {...touchableProps}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" color="primary">
          {label}
        </AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
      <Icon name={icon} size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: {flex: 1},
});
