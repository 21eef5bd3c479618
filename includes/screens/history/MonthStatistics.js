import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {countByCategory} from '../../domain/history/months';
import {useFormatters} from '../../hooks/useFormatters';
import {useAnalysisStore} from '../../hooks/useStores';
import {useTheme} from '../../hooks/useTheme';
import {CATEGORY_ICONS} from '../../styles/categoryIcons';
import {SPACING} from '../../styles/theme';

const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 44;

function getBarHeight(count, maxCount) {
  return count === 0
    ? EMPTY_BAR_HEIGHT
    : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
}

function MonthStatistics({month, now}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDate, formatNumber} = useFormatters();
  const analyses = useAnalysisStore(state => state.analyses);
  const isLoaded = useAnalysisStore(state => state.loadStatus === 'loaded');

  const bars = countByCategory(analyses, month);
  const totalCount = bars.reduce((sum, {count}) => sum + count, 0);
  const maxCount = Math.max(...bars.map(({count}) => count));
  const isThisYear = month.startsWith(String(now.getFullYear()));
  const monthName = formatDate(month, isThisYear ? 'month' : 'monthAndYear');
  // Before the history has loaded, a zero would be wrong.
  const formatCount = count => (isLoaded ? formatNumber(count) : '–');

  return (
    <View aria-hidden={!isLoaded} style={styles.strip}>
      <View
        accessible
        role="img"
        aria-label={t('history.monthCount', {
          month: monthName,
          count: totalCount,
        })}
        style={styles.total}>
        <AppText
          variant="figure"
          color="onGradient"
          maxFontSizeMultiplier={1.2}
          style={styles.totalCount}>
          {formatCount(totalCount)}
        </AppText>
        <AppText
          variant="caption"
          color="onGradientMuted"
          maxFontSizeMultiplier={1.4}>
          {t('history.inMonth', {month: monthName})}
        </AppText>
      </View>
      <View style={styles.bars}>
        {bars.map(({category, count}) => (
          <View
            key={category}
            accessible
            role="img"
            aria-label={t('history.categoryCount', {
              category: t(`category.${category}`),
              total: count,
            })}
            style={styles.column}>
            <AppText
              variant="iconLabel"
              color="onGradient"
              maxFontSizeMultiplier={1.4}>
              {formatCount(count)}
            </AppText>
            <View
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                {
                  height: getBarHeight(count, maxCount),
                  backgroundColor: colors.onGradientAccent,
                },
              ]}
            />
            <Icon
              name={CATEGORY_ICONS[category]}
              size={16}
              color="onGradient"
            />
          </View>
        ))}
      </View>
    </View>
  );
}

export default memo(MonthStatistics);

const styles = StyleSheet.create({
  strip: {
    minHeight: MAX_BAR_HEIGHT + 44,
    marginTop: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    // The strip overlaps the toolbar and must not take the back button's taps.
    pointerEvents: 'box-none',
  },
  total: {minWidth: '25%', maxWidth: '33%', alignItems: 'flex-start'},
  totalCount: {fontSize: 40, lineHeight: 52},
  bars: {flex: 1, flexDirection: 'row', alignItems: 'flex-end'},
  column: {flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.xs},
  bar: {width: 19, maxWidth: '75%', borderRadius: 6},
  emptyBar: {opacity: 0.35},
});
