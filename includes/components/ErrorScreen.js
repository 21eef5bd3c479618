import {useEffect} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../styles/theme';
import EmptyState from './EmptyState';
import ScreenHeader from './ScreenHeader';

/** A full-screen error. `children` are the buttons at the bottom. */
export default function ErrorScreen({icon, title, message, children}) {
  const insets = useSafeAreaInsets();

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
        <View style={styles.message}>
          <EmptyState icon={icon} title={title} message={message} />
        </View>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: SPACING.lg, gap: SPACING.md},
  message: {flexGrow: 1, justifyContent: 'center', padding: SPACING.md},
});
