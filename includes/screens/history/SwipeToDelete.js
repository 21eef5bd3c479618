import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {I18nManager, StyleSheet} from 'react-native';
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

  function renderAction() {
    return (
      <Touchable
        aria-label={t('common.delete')}
        aria-hidden={!isOpen}
        tabIndex={isOpen ? 0 : -1}
        onPress={onDelete}
        style={[styles.action, {backgroundColor: colors.danger}]}>
        <Icon name="trash-outline" color="onPrimary" />
        <AppText variant="captionStrong" color="onPrimary">
          {t('common.delete')}
        </AppText>
      </Touchable>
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
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginStart: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
