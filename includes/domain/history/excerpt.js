import {parseReply} from '../analysisRecord';
import {getLanguageCode} from '../languages';
import {findSourceIndex} from './highlights';
import {normalizeSearchText} from './searchText';

const LEADING_LENGTH = 24;
const TRAILING_LENGTH = 40;

/** Cuts at whitespace where there is any, so that no amount loses a digit. */
function cutAround(text, matchStart, matchEnd) {
  let leadingText = text.slice(0, matchStart);
  if (leadingText.length > LEADING_LENGTH) {
    leadingText = `…${leadingText.slice(-LEADING_LENGTH).replace(/^(\S*\s+|[\d.,]+)/, '')}`;
  }
  let trailingText = text.slice(matchEnd);
  if (trailingText.length > TRAILING_LENGTH) {
    trailingText = `${trailingText.slice(0, TRAILING_LENGTH).replace(/(\s+\S*|[\d.,]+)$/, '')}…`;
  }
  return (leadingText + text.slice(matchStart, matchEnd) + trailingText)
    .replace(/\s+/g, ' ')
    .trim();
}

function findExcerptText(text, word) {
  const index = normalizeSearchText(text).indexOf(word);
  if (index === -1) {
    return null;
  }
  return cutAround(
    text,
    findSourceIndex(text, index),
    findSourceIndex(text, index + word.length - 1) + 1,
  );
}

/**
 * Returns `{text, language}` around the longest query word that the title lacks,
 * from the summary or else the page. Null when the title shows every word.
 */
export function buildExcerpt(analysis, queryWords) {
  const title = normalizeSearchText(analysis.title);
  const [word] = queryWords
    .filter(queryWord => !title.includes(queryWord))
    .sort((first, second) => second.length - first.length);
  if (!word) {
    return null;
  }
  const summaryText = findExcerptText(analysis.summary, word);
  if (summaryText) {
    return {text: summaryText, language: analysis.language};
  }
  const pageText = findExcerptText(analysis.fullText, word);
  const {documentLanguage = 'en'} = parseReply(analysis).details;
  return (
    pageText && {text: pageText, language: getLanguageCode(documentLanguage)}
  );
}
