// Arabic-Indic, Persian, Devanagari and fullwidth digits.
const NON_ASCII_DIGIT =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const ZERO_CHAR_CODES = [0x0660, 0x06f0, 0x0966, 0xff10];

/** Replaces Arabic, Persian, Devanagari and fullwidth digits with ASCII digits. */
export function normalizeDigits(text) {
  return text.replace(NON_ASCII_DIGIT, digit => {
    const charCode = digit.charCodeAt(0);
    return String(
      charCode - ZERO_CHAR_CODES.findLast(zero => zero <= charCode),
    );
  });
}
