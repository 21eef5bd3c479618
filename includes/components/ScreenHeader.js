import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../styles/typography';
import AppText from './AppText';
import BackButton from './BackButton';
import GradientBackground from './GradientBackground';

/** `actions` follow the title; `children` appear below it. */
export default function ScreenHeader({title, actions, children}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={{paddingTop: insets.top}}>
      <GradientBackground hasCircles />
      <View style={styles.toolbar}>
        <BackButton />
        <View style={styles.title}>
          {title && (
            <AppText
              role="heading"
              variant="heading"
              color="onGradient"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {title}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: {flex: 1, marginHorizontal: SPACING.sm},
  content: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
});
