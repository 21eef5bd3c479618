import {useLayoutEffect, useState} from 'react';
import {forEachInChunks} from '../stores/forEachInChunks';

// More rows than fit on a screen. Further matches are rendered once, at the end.
const FIRST_PAGE_SIZE = 20;

function shouldShowPartial(shown, partial) {
  // With the same predicate, a shorter list would reset the scroll position.
  return (
    shown.predicate !== partial.predicate ||
    shown.matches.length < Math.min(partial.matches.length, FIRST_PAGE_SIZE)
  );
}

/**
 * Filters `items` without blocking input; a null `predicate` keeps them all.
 * Until `isComplete`, `matches` holds the first matches only. `queryWords` is
 * returned with its own matches, so that rows render once per query.
 */
export function useChunkedFilter(items, predicate, queryWords) {
  const [result, setResult] = useState({
    matches: items,
    predicate: null,
    queryWords,
  });

  useLayoutEffect(() => {
    if (!predicate) {
      setResult({matches: items, predicate, queryWords});
      return undefined;
    }
    const controller = new AbortController();
    const matches = [];

    function collectMatch(item) {
      if (predicate(item)) {
        matches.push(item);
      }
    }

    function showPartialResult() {
      const partial = {matches: matches.slice(), predicate, queryWords};
      setResult(shown => (shouldShowPartial(shown, partial) ? partial : shown));
    }

    forEachInChunks(items, collectMatch, {
      signal: controller.signal,
      onYield: showPartialResult,
    }).then(() => {
      if (!controller.signal.aborted) {
        setResult({matches, predicate, queryWords, filteredItems: items});
      }
    });
    return () => controller.abort();
  }, [items, predicate, queryWords]);

  if (!predicate) {
    return {matches: items, queryWords, isComplete: true};
  }
  return {
    matches: result.matches,
    queryWords: result.queryWords,
    isComplete:
      result.predicate === predicate && result.filteredItems === items,
  };
}
