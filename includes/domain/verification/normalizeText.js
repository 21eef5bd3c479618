import {normalizeDigits} from '../digits';

// NFKC is limited to Arabic presentation forms and fullwidth forms, because it
// would also turn a superscript footnote mark into a digit of the number before.
const COMPATIBILITY_FORMS = /[\ufb50-\ufdff\ufe70-\ufefc\uff01-\uffe6]+/g;
// Diacritics, Arabic vowel marks and tatweel, and the Devanagari nukta.
const MARKS = /[\u0300-\u036f\u064b-\u065f\u093c\u0640]/g;
const FORMAT_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff®™]/g;

const REPLACEMENTS = {
  // Two spaces, so that a column gap never reads as digit grouping.
  '\t': '  ',
  '\u00a0': ' ',
  '\u2007': ' ',
  '\u2009': ' ',
  '\u202f': ' ',
  '\u3000': ' ',
  '\u2010': '-',
  '\u2011': '-',
  '\u2012': '-',
  '\u2013': '-',
  '\u2014': '-',
  '\u2212': '-',
  '\u2018': "'",
  '\u2019': "'",
  '\u066c': "'", // Arabic thousands separator
  '\u060c': ',', // Arabic comma
  '\u066a': '%', // Arabic percent sign
  '\u06cc': '\u064a', // Persian yeh
  '\u0649': '\u064a', // alef maksura
  '\u06a9': '\u0643', // Persian kaf
  '\u0901': '\u0902', // Devanagari chandrabindu
  '\u00b5': '\u03bc', // micro sign
  '\ufb01': 'fi',
  '\ufb02': 'fl',
  '×': 'x',
  ß: 'ss',
  ı: 'i',
};
const REPLACED_CHARACTER = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Character class ranges for the letters of normalized text, in the scripts that
 * separate words by spaces: Latin, Greek, Cyrillic, Arabic and Devanagari.
 */
export const LETTERS =
  'a-z\\u00df-\\u00f6\\u00f8-\\u024f\\u0370-\\u052f\\u0621-\\u064a\\u0671-\\u06d3\\u0900-\\u0963';

/** Folds case, diacritics, digit script and typographic variants. Keeps line breaks. */
export function normalizeText(text) {
  return normalizeDigits(text)
    .replace(COMPATIBILITY_FORMS, forms => forms.normalize('NFKC'))
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(FORMAT_CHARACTERS, '')
    .replace(REPLACED_CHARACTER, character => REPLACEMENTS[character]);
}
