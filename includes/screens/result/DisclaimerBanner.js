import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {getDisclaimer} from '../../domain/disclaimers';
import {useTheme} from '../../hooks/useTheme';
import {SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function DisclaimerBanner({category}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const disclaimer = getDisclaimer(category, t);

  if (!disclaimer) {
    return null;
  }
  return (
    <View style={[styles.banner, {backgroundColor: colors.primaryTint}]}>
      <Icon name="information-circle-outline" size={18} />
      <AppText
        variant="caption"
        color="primary"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}>
        {disclaimer}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
});
