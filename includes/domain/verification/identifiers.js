import {normalizeText} from './normalizeText';
import {escapeRegExp, searchPattern, UNAVAILABLE, UNVERIFIED} from './pageText';

const MAX_IDENTIFIER_LENGTH = 200;
// Labels print a long number with points, hyphens or brackets between its groups.
const LONG_PLAIN_IDENTIFIER = /^[a-z\d]{10,}$/;

// An identifier continues through an attached character, through a joining
// symbol, or through one space into a group with a digit that is no date or amount.
const CONTINUES_BEFORE =
  /(?:[a-z\u0400-\u052f\d][-/_]?|\d[.,]|\d [-/] |(?:^|[\s:])[a-z]*\d[a-z\d]* )$/;
const CONTINUES_AFTER =
  /^(?:[-/_]?[a-z\u0400-\u052f\d]|[.,]\d|[-/]\n\d| [-/] \d| [a-z]*\d[a-z\d]*(?![a-z\d]|[.,:/]\d))/;

/**
 * Returns the verification of an IBAN, reference or tracking number. Case and
 * spacing are ignored; a part of a longer identifier does not pass.
 */
export function checkIdentifier(identifier, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const compact = normalizeText(identifier ?? '').replace(/\s/g, '');
  if (compact === '' || compact.length > MAX_IDENTIFIER_LENGTH) {
    return UNVERIFIED;
  }
  const gap = LONG_PLAIN_IDENTIFIER.test(compact) ? '[\\s.)-]*' : '\\s*';
  const pattern = new RegExp([...compact].map(escapeRegExp).join(gap), 'g');
  return searchPattern(
    pageText,
    pattern,
    ({before, after}) =>
      !CONTINUES_BEFORE.test(before) && !CONTINUES_AFTER.test(after),
  );
}
