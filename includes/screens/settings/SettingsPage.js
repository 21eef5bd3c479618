import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ScreenHeader from '../../components/ScreenHeader';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../styles/theme';

/** A header above scrolling `children`. `footer` stays fixed below them. */
export default function SettingsPage({title, footer, children}) {
  const {colors} = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <>
      <ScreenHeader title={title} />
      <ScrollView
        contentContainerStyle={[styles.content, !footer && {paddingBottom}]}>
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              paddingBottom,
              backgroundColor: colors.surface,
              borderColor: colors.border,
            },
          ]}>
          {footer}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg},
  footer: {padding: SPACING.lg, borderTopWidth: 1},
});
