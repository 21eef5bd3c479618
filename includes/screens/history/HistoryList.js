import moment from 'moment';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {EMPTY_FILTERS} from '../../domain/history/filters';
import {useAnalysisStore} from '../../hooks/useStores';
import {SPACING} from '../../styles/theme';
import FilterBar from './FilterBar';
import HistoryPlaceholder from './HistoryPlaceholder';
import HistoryRow from './HistoryRow';
import ListSkeleton from './ListSkeleton';
import SearchResultList from './SearchResultList';
import {LoadFailureNotice, UnreadableNotice} from './StorageStatus';
import {useHistorySearch} from './useHistorySearch';

function isFirstOfDay(analysis, previousAnalysis) {
  return (
    !previousAnalysis ||
    !moment(analysis.createdAt).isSame(previousAnalysis.createdAt, 'day')
  );
}

export default function HistoryList({filters, now, onChangeFilters, onDelete}) {
  const {t} = useTranslation();
  const hasAnalyses = useAnalysisStore(state => state.analyses.length > 0);
  const isLoading = useAnalysisStore(state => state.loadStatus === 'loading');
  const {matches, isComplete, isFiltered, queryWords} = useHistorySearch(
    filters,
    now,
  );
  const [swipedId, setSwipedId] = useState(null);
  const isPending = isLoading || !isComplete;
  const pendingLabel = t(isLoading ? 'history.loading' : 'history.searching');

  const renderRow = useCallback(
    ({item, index}) => (
      <HistoryRow
        analysis={item}
        isFirstOfDay={isFirstOfDay(item, matches[index - 1])}
        isSwiped={item.id === swipedId}
        queryWords={queryWords}
        now={now}
        setSwipedId={setSwipedId}
        onDelete={onDelete}
      />
    ),
    [matches, swipedId, queryWords, now, onDelete],
  );

  const header = (
    <View style={styles.header}>
      {hasAnalyses && (
        <FilterBar
          category={filters.category}
          month={filters.month}
          hasOpenDeadline={filters.hasOpenDeadline}
          onChange={onChangeFilters}
        />
      )}
      {hasAnalyses && <LoadFailureNotice />}
      <UnreadableNotice />
      {isFiltered && matches.length > 0 && (
        <AppText aria-live="polite" variant="label">
          {isPending
            ? pendingLabel
            : t('history.matchCount', {count: matches.length})}
        </AppText>
      )}
    </View>
  );

  return (
    <SearchResultList
      criteria={filters}
      data={matches}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isPending ? null : (
          <HistoryPlaceholder
            onClearFilters={() => onChangeFilters(EMPTY_FILTERS)}
          />
        )
      }
      ListFooterComponent={
        isPending ? <ListSkeleton label={pendingLabel} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: 6,
    gap: SPACING.sm,
  },
});
