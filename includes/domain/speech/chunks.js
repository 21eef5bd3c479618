import {removeBidiControls} from '../bidi';

// Android rejects an utterance of 4,000 characters or more.
const MAX_CHUNK_LENGTH = 3000;

// In order of preference. A period after a digit is an ordinal, as in `20. Januar`.
const BOUNDARIES = [/\n|(?<!\d)\.\s|[!?؟।]\s|[。！？]/g, /[\s，、；]/g];
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function findChunkLength(text, maxLength) {
  if (text.length <= maxLength) {
    return text.length;
  }
  const prefix = text.slice(0, maxLength);
  for (const boundary of BOUNDARIES) {
    const lastMatch = [...prefix.matchAll(boundary)].at(-1);
    if (lastMatch) {
      return lastMatch.index + lastMatch[0].length;
    }
  }
  return TRAILING_HIGH_SURROGATE.test(prefix) ? maxLength - 1 : maxLength;
}

/** Splits `text` into utterances of at most `maxLength`, between sentences where possible. */
export function splitIntoChunks(text, maxLength = MAX_CHUNK_LENGTH) {
  const chunks = [];
  let remainingText = removeBidiControls(text).trim();
  while (remainingText !== '') {
    const chunkLength = findChunkLength(remainingText, maxLength);
    chunks.push(remainingText.slice(0, chunkLength).trim());
    remainingText = remainingText.slice(chunkLength).trim();
  }
  return chunks;
}
