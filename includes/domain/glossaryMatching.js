// A word continues only within its own script, so a Latin term is found beside
// Arabic or Chinese letters. Chinese has no word boundaries and no entry.
const WORD_CHARACTER_PATTERNS = [
  /[a-z\d\u00df-\u00f6\u00f8-\u024f\u1e00-\u1eff]/,
  /[\u0370-\u052f]/,
  /[\u0621-\u065f\u0671-\u06d3]/,
  /[\u0900-\u0963]/,
];

// Arabic attaches conjunctions, prepositions and the article to the next word.
const ARABIC_PREFIX = /[وف]?(?:لل|[بكل]?(?:ال)?)$/;
const MAX_ARABIC_PREFIX_LENGTH = 4;
const ARABIC_TERM = /^[\u0621-\u064a]/;

const PLURAL_SUFFIX = /^e?[sn]/;
// With a suffix, a shorter term is often another word: `Rat` and `Raten`.
const MIN_INFLECTED_TERM_LENGTH = 5;

/** Keeps the length of `text`, which `toLowerCase` alone changes for `İ`. */
function foldCase(text) {
  return text.replace(/[İı]/g, 'i').toLowerCase();
}

function isWordBoundary(text, index) {
  return !WORD_CHARACTER_PATTERNS.some(
    pattern =>
      pattern.test(text.charAt(index - 1)) && pattern.test(text.charAt(index)),
  );
}

function getPrefixLength(text, term, index) {
  if (!ARABIC_TERM.test(term)) {
    return 0;
  }
  const before = text.slice(
    Math.max(0, index - MAX_ARABIC_PREFIX_LENGTH),
    index,
  );
  return ARABIC_PREFIX.exec(before)[0].length;
}

function getSuffixLength(text, term, index) {
  const endIndex = index + term.length;
  if (
    term.length < MIN_INFLECTED_TERM_LENGTH ||
    isWordBoundary(text, endIndex)
  ) {
    return 0;
  }
  return PLURAL_SUFFIX.exec(text.slice(endIndex))?.[0].length ?? 0;
}

function findMatches(text, glossaryTerm) {
  const term = foldCase(glossaryTerm.term);
  const matches = [];
  let index = text.indexOf(term);
  while (index >= 0) {
    const startIndex = index - getPrefixLength(text, term, index);
    const endIndex = index + term.length + getSuffixLength(text, term, index);
    if (isWordBoundary(text, startIndex) && isWordBoundary(text, endIndex)) {
      matches.push({startIndex, endIndex, glossaryTerm});
    }
    index = text.indexOf(term, index + 1);
  }
  return matches;
}

/** Returns matches in text order. Of two overlapping terms, the longer is kept. */
function selectMatches(text, glossaryTerms) {
  const foldedText = foldCase(text);
  const candidates = listUsableTerms(glossaryTerms)
    .sort((first, second) => second.term.length - first.term.length)
    .flatMap(glossaryTerm => findMatches(foldedText, glossaryTerm));
  const matches = [];
  for (const candidate of candidates) {
    const isOverlapping = matches.some(
      ({startIndex, endIndex}) =>
        candidate.startIndex < endIndex && startIndex < candidate.endIndex,
    );
    if (!isOverlapping) {
      matches.push(candidate);
    }
  }
  return matches.sort((first, second) => first.startIndex - second.startIndex);
}

/** Trims `glossaryTerms` and drops duplicates and entries with a blank term or definition. */
export function listUsableTerms(glossaryTerms) {
  return glossaryTerms
    .map(({term, definition}) => ({
      term: term.trim(),
      definition: definition.trim(),
    }))
    .filter(({term, definition}) => term !== '' && definition !== '')
    .filter(
      ({term}, index, entries) =>
        index ===
        entries.findIndex(entry => foldCase(entry.term) === foldCase(term)),
    );
}

/**
 * Splits `text` into `[{text, glossaryTerm}]`, where `glossaryTerm` is null
 * between terms. The segments concatenate to `text`.
 */
export function splitTextByTerms(text, glossaryTerms) {
  const segments = [];
  let offset = 0;
  for (const match of selectMatches(text, glossaryTerms)) {
    const {startIndex, endIndex, glossaryTerm} = match;
    segments.push(
      {text: text.slice(offset, startIndex), glossaryTerm: null},
      {text: text.slice(startIndex, endIndex), glossaryTerm},
    );
    offset = endIndex;
  }
  segments.push({text: text.slice(offset), glossaryTerm: null});
  return segments.filter(segment => segment.text !== '');
}
