import {normalizeText} from './normalizeText';

/**
 * Returns a function from a normalized word to its key in `wordsByKey`, or to
 * undefined. Each value of `wordsByKey` is a space-separated word list in which
 * `_` stands for a space. The index is built on the first call, not at startup.
 */
export function createWordLookup(wordsByKey) {
  let keyByWord = null;
  return word => {
    keyByWord ??= new Map(
      Object.entries(wordsByKey).flatMap(([key, words]) =>
        normalizeText(words)
          .split(' ')
          .map(entry => [entry.replaceAll('_', ' '), key]),
      ),
    );
    return keyByWord.get(word);
  };
}
