import {isDeadlineOpen} from '../deadlines/deadlineState';
import {getMonthRange} from './months';
import {includesEveryWord, parseQuery} from './searchText';

export const EMPTY_FILTERS = {
  query: '',
  category: null,
  month: null,
  hasOpenDeadline: false,
};

function hasActiveFilter({query, category, month, hasOpenDeadline}) {
  return Boolean(query.trim() || category || month || hasOpenDeadline);
}

/** Returns a predicate for the analyses that pass every filter, or null if none is set. */
export function buildAnalysisPredicate(filters, {searchIndex, now}) {
  if (!hasActiveFilter(filters)) {
    return null;
  }
  const {query, category, month, hasOpenDeadline} = filters;
  const queryWords = parseQuery(query);
  const range = month && getMonthRange(month);

  return analysis =>
    (!category || analysis.category === category) &&
    (!range ||
      (analysis.createdAt >= range.start && analysis.createdAt < range.end)) &&
    (!hasOpenDeadline ||
      analysis.deadlines.some(deadline => isDeadlineOpen(deadline, now))) &&
    (queryWords.length === 0 ||
      includesEveryWord(searchIndex.getSearchText(analysis), queryWords));
}
