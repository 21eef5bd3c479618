import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFooterLayoutHandler} from '../hooks/flashMessages';
import {useTheme} from '../hooks/useTheme';
import {SPACING} from '../styles/theme';

/** A fixed bar for a screen's main buttons, clear of the home indicator. */
export default function ScreenFooter({style, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const handleLayout = useFooterLayoutHandler();

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom + SPACING.md,
        },
        style,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
