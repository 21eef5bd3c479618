import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import GradientBackground from '../../components/GradientBackground';
import IconButton from '../../components/IconButton';
import {SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {useResult} from './useResult';

export const TOOLBAR_HEIGHT = 56;

function useFadeInStyle(scrollOffset, startOffset, endOffset) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.value,
      [startOffset, endOffset],
      [0, 1],
      'clamp',
    ),
  }));
}

/** The collapsed header: it stays fixed and takes over the title as ResultHeader scrolls away. */
export default function ResultToolbar({scrollOffset, onDelete}) {
  const {t} = useTranslation();
  const {analysis} = useResult();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useFadeInStyle(scrollOffset, 0, 16);
  const titleStyle = useFadeInStyle(scrollOffset, 40, 72);

  return (
    <View
      style={[
        styles.toolbar,
        {paddingTop: insets.top, height: insets.top + TOOLBAR_HEIGHT},
      ]}>
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <GradientBackground hasCircles />
      </Animated.View>
      <BackButton />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <AppText
          variant="subheading"
          color="onGradient"
          language={analysis.language}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          numberOfLines={1}>
          {analysis.title}
        </AppText>
      </Animated.View>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        color="onGradient"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  title: {flex: 1, marginHorizontal: SPACING.sm},
});
