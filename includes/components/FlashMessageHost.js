import {StyleSheet, View} from 'react-native';
import FlashMessage from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

function MessageBar({message}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="alert"
      style={[
        styles.bar,
        {
          backgroundColor: colors.text,
          marginBottom: insets.bottom + SPACING.sm,
        },
      ]}>
      <Icon
        name={message.type === 'danger' ? 'alert-circle' : 'checkmark-circle'}
        color="background"
      />
      <AppText variant="label" color="background" style={styles.text}>
        {message.message}
      </AppText>
    </View>
  );
}

export default function FlashMessageHost() {
  return <FlashMessage position="bottom" MessageComponent={MessageBar} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  text: {flex: 1},
});
