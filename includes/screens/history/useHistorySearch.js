import moment from 'moment';
import {useDeferredValue, useMemo} from 'react';
import {buildAnalysisPredicate} from '../../domain/history/filters';
import {parseQuery} from '../../domain/history/searchText';
import {useChunkedFilter} from '../../hooks/useChunkedFilter';
import {useAnalysisStore} from '../../hooks/useStores';

/** Returns `{matches, isComplete, isFiltered, queryWords}` for `filters`. */
export function useHistorySearch(filters, now) {
  const analyses = useAnalysisStore(state => state.analyses);
  const searchIndex = useAnalysisStore(state => state.searchIndex);
  // The field and the chips render first, the list afterwards.
  const deferredFilters = useDeferredValue(filters);
  const {query} = deferredFilters;
  const queryWords = useMemo(() => parseQuery(query), [query]);
  // A deadline is open for whole days, so the search need not restart each minute.
  const dayStartTime = moment(now).startOf('day').valueOf();
  const predicate = useMemo(
    () =>
      buildAnalysisPredicate(deferredFilters, {
        searchIndex,
        now: new Date(dayStartTime),
      }),
    [deferredFilters, searchIndex, dayStartTime],
  );

  return {
    ...useChunkedFilter(analyses, predicate, queryWords),
    isFiltered: predicate !== null,
  };
}
