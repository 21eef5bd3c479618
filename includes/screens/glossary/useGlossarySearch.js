import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {createCollator} from '../../domain/glossary/glossaryTerms';
import {getSectionLetter} from '../../domain/glossary/sectionLetter';
import {includesEveryWord, parseQuery} from '../../domain/history/searchText';
import {useChunkedFilter} from '../../hooks/useChunkedFilter';
import {useLanguage} from '../../hooks/useLanguage';
import {useAnalysisStore} from '../../hooks/useStores';
import {collectGlossary} from '../../stores/collectGlossary';

function useSortedTerms(collator) {
  const analyses = useAnalysisStore(state => state.analyses);
  const searchIndex = useAnalysisStore(state => state.searchIndex);
  const [result, setResult] = useState({terms: [], analyses: null});

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    collectGlossary(analyses, {searchIndex, collator, signal}).then(terms => {
      if (!signal.aborted) {
        setResult({terms, analyses});
      }
    });
    return () => controller.abort();
  }, [analyses, searchIndex, collator]);

  return {terms: result.terms, isCollecting: result.analyses !== analyses};
}

/** Returns the terms that match `query`, in the alphabetical order of the interface's language. */
export function useGlossarySearch(query) {
  const language = useLanguage();
  const searchIndex = useAnalysisStore(state => state.searchIndex);
  const isLoading = useAnalysisStore(state => state.loadStatus === 'loading');
  const collator = useMemo(() => createCollator(language), [language]);
  const {terms, isCollecting} = useSortedTerms(collator);

  const deferredQuery = useDeferredValue(query);
  const queryWords = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);
  const matchesQuery = useCallback(
    term => includesEveryWord(searchIndex.getTermSearchText(term), queryWords),
    [searchIndex, queryWords],
  );
  const result = useChunkedFilter(
    terms,
    queryWords.length > 0 ? matchesQuery : null,
    queryWords,
  );
  const {matches, isComplete} = result;

  /** Returns undefined for an `index` outside `matches`. */
  const getLetterAt = useCallback(
    index =>
      matches[index] &&
      getSectionLetter(matches[index].sortKey, {collator, language}),
    [matches, collator, language],
  );

  return {
    termCount: terms.length,
    matches,
    queryWords: result.queryWords,
    isPending: isLoading || isCollecting || !isComplete,
    getLetterAt,
  };
}
