import {insertTerm} from '../domain/glossary/glossaryTerms';
import {forEachInChunks} from './forEachInChunks';

/**
 * Resolves every term once per language, from its oldest analysis, in the order
 * of `collator`. Terms are inserted one by one because `sort` cannot yield, and
 * each comparison is a native call on Hermes.
 */
export async function collectGlossary(
  analyses,
  {searchIndex, collator, signal},
) {
  const termIds = new Set();
  const sortedTerms = [];

  function collectTerms(analysis) {
    for (const term of searchIndex.getGlossaryTerms(analysis)) {
      if (!termIds.has(term.id)) {
        termIds.add(term.id);
        insertTerm(sortedTerms, term, collator);
      }
    }
  }

  await forEachInChunks(analyses.toReversed(), collectTerms, {signal});
  return sortedTerms;
}
