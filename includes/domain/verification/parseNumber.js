const PLAIN_INTEGER = /^(?:0|[1-9]\d*)$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const LAKH_INTEGER = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;
// U+066B is the Arabic decimal separator; Persian also prints it as a slash.
const DECIMAL_NUMBER = /^(.+)([.,/\u066b])(\d+)$/;

function parseInteger(text) {
  const isInteger =
    PLAIN_INTEGER.test(text) ||
    GROUPED_INTEGER.test(text) ||
    LAKH_INTEGER.test(text);
  return isInteger
    ? {value: Number(text.replace(/\D/g, '')), fractionLength: 0}
    : null;
}

function parseDecimal(text) {
  const match = DECIMAL_NUMBER.exec(text);
  if (!match) {
    return null;
  }
  const [, integerText, separator, fraction] = match;
  const integer = parseInteger(integerText);
  if (!integer || integerText.includes(separator)) {
    return null;
  }
  return {
    value: Number(`${integer.value}.${fraction}`),
    fractionLength: fraction.length,
  };
}

/**
 * Parses an unsigned number in any supported notation into
 * `{value, fractionLength}`, or null. `decimalCount` is that of the currency and
 * decides the one ambiguous form: `1.471` is 1471 unless `decimalCount` is 3.
 */
export function parseNumber(text, decimalCount) {
  return decimalCount === 3
    ? (parseDecimal(text) ?? parseInteger(text))
    : (parseInteger(text) ?? parseDecimal(text));
}
