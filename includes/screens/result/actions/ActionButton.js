import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {SPACING} from '../../../styles/theme';

const ICON_SIZE = 24;

/** An icon above its label. */
export default function ActionButton({
  icon,
  label,
  isBusy = false,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.button}
      {...touchableProps}>
      <View aria-hidden style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator size={20} />
        ) : (
          <Icon name={icon} size={ICON_SIZE} />
        )}
      </View>
      <AppText
        variant="iconLabel"
        color="primary"
        maxFontSizeMultiplier={1.5}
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
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  icon: {height: ICON_SIZE + SPACING.xs, justifyContent: 'center'},
  label: {alignSelf: 'stretch', textAlign: 'center'},
});
