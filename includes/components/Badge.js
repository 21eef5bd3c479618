import {StyleSheet, View} from 'react-native';
import {useTone} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({label, icon, tone = 'primary', style}) {
  const {color, tint} = useTone(tone);

  return (
    <View style={[styles.badge, {backgroundColor: tint}, style]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: {flexShrink: 1},
});
