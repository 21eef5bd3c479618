import {LETTERS, normalizeText} from './normalizeText';
import {escapeRegExp, searchPattern, UNAVAILABLE, UNVERIFIED} from './pageText';

const MAX_PHRASE_LENGTH = 2000;
// A whole number, or any other single character.
const TOKEN = /\d+(?:[.,\u066b]\d+)*|\S/g;
const LETTER = new RegExp(`[${LETTERS}]`);
const DIGIT = /[\d¼½¾]/;
const FINAL_PUNCTUATION = /[.,;:!。।]$/;
const NUMBER_CONTINUES_BEFORE = /(?:\d[.,\u066b]?|\d ?[-/] ?|(?:^|\s)[.,])$/;
const NUMBER_CONTINUES_AFTER = /^(?:[.,\u066b]?\d| ?[-/] ?\d| ?[¼½¾]| 000)/;

/** Returns the pattern for what the page may print between two tokens. */
function getGapPattern(previousToken, token) {
  if (DIGIT.test(previousToken) && DIGIT.test(token)) {
    return '\\s+';
  }
  const canHyphenate = LETTER.test(previousToken) && LETTER.test(token);
  return canHyphenate ? '(?:- *\\n)?\\s*' : '\\s*';
}

function isWholePhrase(tokens, {before, after}) {
  const [firstToken, lastToken] = [tokens[0], tokens.at(-1)];
  return !(
    (LETTER.test(firstToken) && LETTER.test(before.slice(-1))) ||
    (LETTER.test(lastToken) && LETTER.test(after.slice(0, 1))) ||
    (DIGIT.test(firstToken) && NUMBER_CONTINUES_BEFORE.test(before)) ||
    (DIGIT.test(lastToken) && NUMBER_CONTINUES_AFTER.test(after))
  );
}

/**
 * Returns the verification of a verbatim `phrase`, such as a product name or
 * printed dosing. Case, diacritics, spacing, line breaks and hyphenation are
 * ignored; words, numbers and inner punctuation must be the same.
 */
export function checkPhrase(phrase, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const tokens = normalizeText(phrase ?? '')
    .trim()
    .replace(FINAL_PUNCTUATION, '')
    .match(TOKEN);
  if (!tokens || tokens.length > MAX_PHRASE_LENGTH) {
    return UNVERIFIED;
  }
  const source = tokens
    .map(
      (token, index) =>
        (index === 0 ? '' : getGapPattern(tokens[index - 1], token)) +
        escapeRegExp(token),
    )
    .join('');
  return searchPattern(pageText, new RegExp(source, 'g'), context =>
    isWholePhrase(tokens, context),
  );
}
