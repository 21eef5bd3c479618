import {StyleSheet, View} from 'react-native';
import {useTone} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import {useWindowConstraints} from '../hooks/useWindowConstraints';

const ICON_BY_TONE = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

/** A tinted hint or warning. `children` appear below the message. */
export default function Notice({
  tone = 'primary',
  icon = ICON_BY_TONE[tone],
  title,
  message,
  children,
}) {
  const {color, tint} = useTone(tone);
  const {isExtraNarrow} = useWindowConstraints();

  return (
    <View
      style={[
        styles.notice,
        !isExtraNarrow && styles.row,
        {backgroundColor: tint},
      ]}>
      <Icon name={icon} color={color} style={styles.icon} />
      <View style={styles.content}>
        {title && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {message && <AppText color={color}>{message}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  row: {flexDirection: 'row', gap: SPACING.md},
  icon: {marginTop: 1},
  content: {flexGrow: 1, flexShrink: 1, gap: SPACING.xs},
});
