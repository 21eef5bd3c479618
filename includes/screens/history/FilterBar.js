import {RESULT_CATEGORIES} from '@klarvo/contract';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {listMonths} from '../../domain/history/months';
import {useFormatters} from '../../hooks/useFormatters';
import {useAnalysisStore} from '../../hooks/useStores';
import {CATEGORY_ICONS} from '../../styles/categoryIcons';
import {SPACING} from '../../styles/theme';
import FilterChip from './FilterChip';
import SelectFilter from './SelectFilter';

function useMonthOptions(selectedMonth) {
  const {formatDate} = useFormatters();
  const analyses = useAnalysisStore(state => state.analyses);

  return useMemo(() => {
    // The selected month remains an option after its last analysis is deleted.
    const months = new Set([...listMonths(analyses), selectedMonth]);
    return [...months]
      .filter(Boolean)
      .sort()
      .reverse()
      .map(month => ({value: month, label: formatDate(month, 'monthAndYear')}));
  }, [analyses, selectedMonth, formatDate]);
}

/** `onChange` receives the changed filter only. */
function FilterBar({category, month, hasOpenDeadline, onChange}) {
  const {t} = useTranslation();
  const monthOptions = useMonthOptions(month);
  const categoryOptions = RESULT_CATEGORIES.map(value => ({
    value,
    label: t(`category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      <SelectFilter
        title={t('history.filter.category')}
        options={[
          {
            value: null,
            label: t('history.filter.allCategories'),
            icon: 'apps-outline',
          },
          ...categoryOptions,
        ]}
        value={category}
        onChange={value => onChange({category: value})}
      />
      <SelectFilter
        title={t('history.filter.month')}
        options={[
          {value: null, label: t('history.filter.allMonths')},
          ...monthOptions,
        ]}
        value={month}
        onChange={value => onChange({month: value})}
      />
      <FilterChip
        role="checkbox"
        aria-checked={hasOpenDeadline}
        label={t('history.filter.openDeadline')}
        icon={hasOpenDeadline ? 'checkmark' : undefined}
        isActive={hasOpenDeadline}
        onPress={() => onChange({hasOpenDeadline: !hasOpenDeadline})}
      />
    </ScrollView>
  );
}

export default memo(FilterBar);

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, past the list header's padding.
  bar: {marginHorizontal: -SPACING.lg},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
