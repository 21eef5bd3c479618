import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/theme';
import AppText from './AppText';
import Illustration from './Illustration';
import {useWindowConstraints} from '../hooks/useWindowConstraints';

/** The layout of every empty, error and denied state. `children` are its actions. */
export default function EmptyState({
  icon,
  title,
  message,
  titleVariant = 'title',
  children,
}) {
  const {isShort, isExtraNarrow} = useWindowConstraints();

  return (
    <View style={styles.container}>
      {!isExtraNarrow && (
        <Illustration icon={icon} scale={isShort ? 0.55 : 1} />
      )}
      <AppText
        role="heading"
        variant={isShort ? 'heading' : titleVariant}
        style={styles.text}>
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
