import {useEffect} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../styles/theme';
import EmptyState from './EmptyState';
import ScreenHeader from './ScreenHeader';
import {useWindowConstraints} from '../hooks/useWindowConstraints';

/** A full-screen error. `children` are the buttons at the bottom. */
export default function ErrorScreen({icon, title, message, children}) {
  const insets = useSafeAreaInsets();
  const {isNarrow} = useWindowConstraints();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScreenHeader />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + SPACING.lg},
        ]}>
        <View style={[styles.message, !isNarrow && styles.inset]}>
          <EmptyState icon={icon} title={title} message={message} />
        </View>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.md},
  message: {flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md},
  inset: {paddingHorizontal: SPACING.md},
});
