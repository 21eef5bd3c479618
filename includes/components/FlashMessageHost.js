import {Pressable, StyleSheet, View} from 'react-native';
import FlashMessage, {hideMessage} from 'react-native-flash-message';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFooterHeight} from '../hooks/flashMessages';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../styles/typography';
import AppText from './AppText';
import Icon from './Icon';

function MessageBar({message}) {
  const {colors} = useTheme();

  return (
    <Pressable
      role="alert"
      onPress={() => hideMessage()}
      style={[styles.bar, {backgroundColor: colors.text}]}>
      <Icon
        name={message.type === 'danger' ? 'alert-circle' : 'checkmark-circle'}
        color="background"
      />
      <AppText
        variant="label"
        color="background"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}>
        {message.message}
      </AppText>
    </Pressable>
  );
}

/** Shows flash messages above the focused screen's footer. A tap dismisses one. */
export default function FlashMessageHost() {
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      style={[styles.host, {bottom: Math.max(footerHeight, insets.bottom)}]}>
      <FlashMessage
        position="bottom"
        animated={!isMotionReduced}
        MessageComponent={MessageBar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  text: {flex: 1},
});
