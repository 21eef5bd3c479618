import {StyleSheet, View} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import {RADIUS, SPACING} from '../styles/theme';
import AppText from './AppText';

/** With `isPadded={false}` the children reach the edges, as rows and dividers do. */
export default function Card({title, isPadded = true, style, children}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: `0 3px 8px ${colors.shadow}`,
        },
        style,
      ]}>
      {title && (
        <AppText
          role="heading"
          variant="subheading"
          style={!isPadded && styles.insetTitle}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden'},
  padded: {padding: SPACING.lg, gap: SPACING.md},
  insetTitle: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
});
