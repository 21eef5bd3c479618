import {REQUEST_CATEGORIES} from '@klarvo/contract';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {useTheme} from '../../hooks/useTheme';
import {CATEGORY_ICONS} from '../../styles/categoryIcons';
import {RADIUS, SPACING} from '../../styles/theme';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';

export default function CategoryChips({value, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('home.categories')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {REQUEST_CATEGORIES.map(category => {
        const isSelected = category === value;
        const foreground = isSelected ? 'gradientEnd' : 'onGradient';
        const backgroundColor = isSelected
          ? colors.onGradient
          : colors.onGradientTint;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={styles.target}>
            <View style={[styles.chip, {backgroundColor}]}>
              <Icon
                name={CATEGORY_ICONS[category]}
                size={17}
                color={foreground}
              />
              <AppText
                variant="label"
                color={foreground}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                {t(`category.${category}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.md},
  target: {padding: SPACING.xs},
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
