import {useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useTheme} from '../../../hooks/useTheme';
import {RADIUS, SPACING} from '../../../styles/theme';

const TOOLTIP_DURATION_MS = 6000;
const ARROW_SIZE = 12;

/**
 * Covers a disabled sibling, which receives no touches, and shows `message`
 * above it after a tap. A screen reader gets `message` as the overlay's label.
 */
export default function TooltipOverlay({message}) {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsOpen(false), TOOLTIP_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [isOpen]);

  return (
    <>
      <Touchable
        aria-label={message}
        onPress={() => setIsOpen(!isOpen)}
        style={StyleSheet.absoluteFill}>
        <View style={[styles.badge, {backgroundColor: colors.surface}]}>
          <Icon name="information-circle" color="muted" />
        </View>
      </Touchable>
      {isOpen && (
        <View
          role="tooltip"
          style={[styles.tooltip, {width: width - 2 * SPACING.lg}]}>
          <View style={[styles.bubble, {backgroundColor: colors.text}]}>
            <AppText variant="label" color="background">
              {message}
            </AppText>
          </View>
          <View style={[styles.arrow, {backgroundColor: colors.text}]} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    end: -SPACING.sm,
    width: SPACING.xl,
    height: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  tooltip: {
    position: 'absolute',
    bottom: '100%',
    start: 0,
    alignItems: 'flex-start',
    paddingBottom: SPACING.sm,
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.small,
  },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginTop: -ARROW_SIZE / 2,
    marginStart: SPACING.xxl,
    transform: [{rotate: '45deg'}],
  },
});
