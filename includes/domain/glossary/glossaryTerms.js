import {parseReply} from '../analysisRecord';
import {findPartitionIndex} from '../history/binarySearch';

const LEADING_SYMBOLS = /^[^\p{L}\p{N}]+/u;

/** Returns the terms of one analysis. `id` is the same for a term in any case or spacing. */
export function extractGlossaryTerms(analysis) {
  const {id: firstAnalysisId, language, title} = analysis;
  return parseReply(analysis)
    .glossaryTerms.map(({term: printedTerm, definition}) => {
      const term = printedTerm.normalize('NFC').replace(/\s+/g, ' ').trim();
      return {
        id: `${language}/${term.toUpperCase().replaceAll('İ', 'I')}`,
        term,
        definition: definition.trim(),
        language,
        firstAnalysisId,
        firstAnalysisTitle: title,
      };
    })
    .filter(({term, definition}) => term !== '' && definition !== '');
}

export function createCollator(language) {
  return new Intl.Collator(language, {sensitivity: 'base', numeric: true});
}

/** A leading quotation mark or section sign does not decide the order. */
function getSortKey(term) {
  return term.replace(LEADING_SYMBOLS, '');
}

/** Inserts `newTerm` into `sortedTerms` in the order of `collator`. */
export function insertTerm(sortedTerms, newTerm, collator) {
  const sortKey = getSortKey(newTerm.term);
  const index = findPartitionIndex(
    sortedTerms,
    other => collator.compare(other.sortKey, sortKey) <= 0,
  );
  sortedTerms.splice(index, 0, {...newTerm, sortKey});
}
