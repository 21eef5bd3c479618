import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../styles/theme';
import AppText from './AppText';
import Illustration from './Illustration';

const COMPACT_WINDOW_HEIGHT = 740;

/** The layout of every empty, error and denied state. `children` are its actions. */
export default function EmptyState({
  icon,
  title,
  message,
  titleVariant = 'title',
  children,
}) {
  const {height} = useWindowDimensions();

  return (
    <View style={styles.container}>
      <Illustration
        icon={icon}
        scale={height < COMPACT_WINDOW_HEIGHT ? 0.55 : 1}
      />
      <AppText role="heading" variant={titleVariant} style={styles.text}>
        {title}
      </AppText>
      <AppText color="muted" style={styles.text}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: SPACING.md},
  text: {alignSelf: 'stretch', textAlign: 'center'},
});
