import {extractGlossaryTerms} from '../glossary/glossaryTerms';
import {normalizeSearchText} from './searchText';

function memoizeByObject(computeValue) {
  const values = new WeakMap();
  return object => {
    let value = values.get(object);
    if (value === undefined) {
      value = computeValue(object);
      values.set(object, value);
    }
    return value;
  };
}

export function buildSearchText({title, summary, fullText}) {
  return normalizeSearchText(`${title}\n${summary}\n${fullText}`);
}

/**
 * Caches what search and the glossary derive from each immutable record. A
 * missing entry is computed on demand, so results never depend on how far
 * indexing has come, and an entry is released with its record.
 */
export function createSearchIndex() {
  const getSearchText = memoizeByObject(buildSearchText);
  const getGlossaryTerms = memoizeByObject(extractGlossaryTerms);
  const getTermSearchText = memoizeByObject(({term, definition}) =>
    normalizeSearchText(`${term}\n${definition}`),
  );

  function indexAnalysis(analysis) {
    getSearchText(analysis);
    getGlossaryTerms(analysis);
  }

  return {getSearchText, getGlossaryTerms, getTermSearchText, indexAnalysis};
}
