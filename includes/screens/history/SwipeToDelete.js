import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/theme';

/** Reveals Delete at the trailing edge. The row closes when `isOpen` turns false. */
export default function SwipeToDelete({
  isOpen,
  onOpen,
  onClose,
  onDelete,
  children,
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const swipeableRef = useRef(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable.close() : undefined;
  }, [isOpen]);

  // The library measures the slot when a swipe starts, before `isOpen` is true.
  function renderAction() {
    return (
      <View style={styles.slot}>
        {isOpen && (
          <Touchable
            aria-label={t('common.delete')}
            onPress={onDelete}
            style={[styles.action, {backgroundColor: colors.danger}]}>
            <Icon name="trash-outline" color="onPrimary" />
            <AppText
              variant="captionStrong"
              color="onPrimary"
              maxFontSizeMultiplier={1.2}>
              {t('common.delete')}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  // The library's sides are physical and do not mirror.
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      overshootFriction={8}
      renderLeftActions={I18nManager.isRTL ? renderAction : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderAction}
      onSwipeableOpenStartDrag={onOpen}
      onSwipeableWillOpen={onOpen}
      onSwipeableClose={onClose}>
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'visible'},
  slot: {width: 100},
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginStart: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
