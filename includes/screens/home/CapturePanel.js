import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import GradientBackground from '../../components/GradientBackground';
import Icon from '../../components/Icon';
import {useWindowConstraints} from '../../hooks/useWindowConstraints';
import {useFooterLayoutHandler} from '../../hooks/flashMessages';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import CategoryChips from './CategoryChips';

/** `children` are the shutter and the actions beside it. */
export default function CapturePanel({category, onCategoryChange, children}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {isExtraNarrow} = useWindowConstraints();
  const handleLayout = useFooterLayoutHandler();

  return (
    <View
      onLayout={handleLayout}
      style={[styles.panel, {paddingBottom: insets.bottom + SPACING.sm}]}>
      <GradientBackground />
      <CategoryChips value={category} onChange={onCategoryChange} />
      {children}
      {!isExtraNarrow && (
        <View style={styles.privacyNote}>
          <Icon name="lock-closed-outline" size={14} color="onGradientMuted" />
          <AppText
            variant="caption"
            color="onGradientMuted"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.privacyText}>
            {t('home.privacyNote')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  privacyText: {flexShrink: 1},
});
