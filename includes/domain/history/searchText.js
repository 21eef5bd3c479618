import {normalizeDigits} from '../digits';

// Latin, Cyrillic and Arabic diacritics, the tatweel, the nukta, the soft hyphen
// and invisible joiners and bidi controls. Devanagari vowel signs are not diacritics.
const IGNORED_CHARACTER =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u093c\u0640\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

// Variants that Unicode decomposition does not reduce to their base character.
const BASE_CHARACTERS = {
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '\u2019': "'", // typographic apostrophe
  '\u02bc': "'", // Ukrainian apostrophe
  '\u066b': '.', // Arabic decimal separator
  '\u066c': ',', // Arabic thousands separator
  '\u0671': '\u0627', // alef wasla: alef
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Persian yeh: yeh
  '\u06a9': '\u0643', // Persian kaf: kaf
  '\u0629': '\u0647', // teh marbuta: heh
  '\u06d5': '\u0647', // base of Persian heh with hamza: heh
};

const VARIANT_CHARACTER = new RegExp(
  `[${Object.keys(BASE_CHARACTERS).join('')}]`,
  'g',
);

/**
 * Returns the string that search compares. Each character is mapped on its own
 * and whitespace is kept, which `findSourceIndex` relies on.
 */
export function normalizeSearchText(text) {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER, '')
    .replace(VARIANT_CHARACTER, character => BASE_CHARACTERS[character]);
}

/** Returns the distinct normalized words of `query`. */
export function parseQuery(query) {
  return [...new Set(normalizeSearchText(query).split(/\s+/).filter(Boolean))];
}

export function includesEveryWord(searchText, queryWords) {
  return queryWords.every(word => searchText.includes(word));
}
