import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';

// The library's own backdrop, background and handle have English accessibility labels.
function SheetBackdrop({style, ...backdropProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=" "
      style={[style, {backgroundColor: colors.scrim}]}
    />
  );
}

function SheetBackground({style}) {
  const {colors} = useTheme();
  return (
    <View
      style={[style, styles.background, {backgroundColor: colors.surface}]}
    />
  );
}

function SheetHandle() {
  const {colors} = useTheme();
  return <View style={[styles.handle, {backgroundColor: colors.muted}]} />;
}

/**
 * A bottom sheet that fits its content and scrolls beyond the screen's height.
 * The Modal confines screen reader focus and handles Android's back button.
 */
export default function Sheet({
  isOpen,
  title,
  titleLanguage,
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  // A shared file or a notification can open another screen above this one.
  const isScreenFocused = useIsFocused();
  const titleRef = useRef(null);

  // Otherwise a screen reader starts at the backdrop, which closes the sheet.
  function focusTitle(snapIndex) {
    if (snapIndex === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, 'focus');
    }
  }

  return (
    <Modal
      visible={isOpen && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <GestureHandlerRootView
        style={styles.root}
        onAccessibilityEscape={onClose}>
        <BottomSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          enablePanDownToClose
          topInset={insets.top + SPACING.xl}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={focusTitle}
          onClose={onClose}>
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                {paddingBottom: insets.bottom + SPACING.lg},
              ]}>
              <AppText
                ref={titleRef}
                role="heading"
                variant="heading"
                language={titleLanguage}>
                {title}
              </AppText>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
  background: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    opacity: 0.35,
  },
  content: {paddingHorizontal: 20, gap: SPACING.md},
});
