// A scanned page often has a short text layer: a page number or a scanner's stamp.
const MIN_ALPHANUMERIC_COUNT = 50;
// Bullets from symbol fonts are private-use characters, so a few are normal.
const MAX_UNMAPPED_RATIO = 0.05;

// U+0000 is a glyph without a character; Arabic presentation forms arrive in reverse order.
const GARBLED_CHARACTER = /[\0\ufb50-\ufdff\ufe70-\ufefc]/;
const UNMAPPED_CHARACTERS = /[\p{Cc}\p{Co}\ufffd]/gu;
const ALPHANUMERIC_CHARACTERS = /[\p{L}\p{N}]/gu;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

/** Returns the normalized text of a PDF page, or null when the page must be rendered instead. */
export function parseTextLayer(text) {
  const characters = text.replace(/\s/g, '');
  const isUsable =
    !GARBLED_CHARACTER.test(characters) &&
    countMatches(characters, ALPHANUMERIC_CHARACTERS) >=
      MIN_ALPHANUMERIC_COUNT &&
    countMatches(characters, UNMAPPED_CHARACTERS) <=
      characters.length * MAX_UNMAPPED_RATIO;
  return isUsable ? text.normalize('NFKC').trim() : null;
}
