import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import {SPACING} from '../../styles/theme';

/** A header above scrolling `children`. `footer` stays fixed below them. */
export default function SettingsPage({title, footer, children}) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <>
      <ScreenHeader title={title} />
      <ScrollView
        contentContainerStyle={[styles.content, !footer && {paddingBottom}]}>
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg},
});
