import {normalizeSearchText} from './searchText';

/**
 * Returns the index of the character of `text` that yields `normalizedIndex`.
 * Bisecting normalizes the text about once in total, not once per character.
 */
export function findSourceIndex(text, normalizedIndex) {
  let startIndex = 0;
  let endIndex = text.length;
  let remainingLength = normalizedIndex;
  while (endIndex - startIndex > 1) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const {length} = normalizeSearchText(text.slice(startIndex, middleIndex));
    if (length <= remainingLength) {
      startIndex = middleIndex;
      remainingLength -= length;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/** A range must not separate a letter from its marks or split a surrogate pair. */
function extendRange(text, {start, end}) {
  const [continuation] = text.slice(end).match(/^[\udc00-\udfff]?\p{M}*/u);
  const isLowSurrogate = /[\udc00-\udfff]/.test(text[start]);
  return {
    start: isLowSurrogate ? start - 1 : start,
    end: end + continuation.length,
  };
}

function findMatchRanges(text, queryWords) {
  const searchText = normalizeSearchText(text);
  const ranges = [];
  for (const word of queryWords) {
    let index = searchText.indexOf(word);
    while (index !== -1) {
      const start = findSourceIndex(text, index);
      const end = findSourceIndex(text, index + word.length - 1) + 1;
      ranges.push(extendRange(text, {start, end}));
      index = searchText.indexOf(word, index + word.length);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}

/** Splits `text` into `[{text, isMatch}]` at the matches of the normalized `queryWords`. */
export function splitAtMatches(text, queryWords) {
  const segments = [];
  let index = 0;

  function addSegment(endIndex, isMatch) {
    if (endIndex > index) {
      segments.push({text: text.slice(index, endIndex), isMatch});
      index = endIndex;
    }
  }

  for (const {start, end} of findMatchRanges(text, queryWords)) {
    addSegment(start, false);
    addSegment(end, true);
  }
  addSegment(text.length, false);
  return segments;
}
