import {getDecimalCount} from './currencies';
import {findAmounts} from './findAmounts';
import {normalizeText} from './normalizeText';
import {
  buildPageText,
  isVerified,
  searchLines,
  UNAVAILABLE,
  UNVERIFIED,
} from './pageText';

/** A refund may be printed without a minus, but a printed minus is never a debt. */
function isSameAmount(printed, {value, currency}) {
  return (
    printed.value === Math.abs(value) &&
    !(printed.isNegative && value > 0) &&
    (!currency || printed.currencies.every(codes => codes.includes(currency)))
  );
}

/** A bare integer may be a house number or a count, so it needs the quote's label. */
function isMonetary(printed, quoted) {
  return (
    printed.currencies.length > 0 ||
    printed.hasAmountFormat ||
    (printed.label !== '' &&
      printed.label === quoted.label &&
      quoted.currencies.length === 0)
  );
}

/** Matches the digits of `value` in any notation; only such lines are parsed. */
function buildDigitPattern(value) {
  const digits = String(value).match(/\d/g) ?? [];
  return new RegExp(`(?:^|\\D)${digits.join('\\D*')}0*(?!\\d)`);
}

/** Returns the verification of `amount`, a `{value, currency, quote}`. */
export function checkAmount(amount, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const decimalCount = getDecimalCount(amount.currency);
  const digitPattern = buildDigitPattern(amount.value);
  const findMatches = line =>
    digitPattern.test(line)
      ? findAmounts(line, decimalCount).filter(printed =>
          isSameAmount(printed, amount),
        )
      : [];

  const [quoted] = normalizeText(amount.quote ?? '')
    .split('\n')
    .flatMap(findMatches);
  if (!quoted) {
    return UNVERIFIED;
  }
  // No notation puts a separator inside the last three integer digits.
  const lastGroup = String(Math.trunc(quoted.value)).slice(-3);
  return searchLines(pageText, lastGroup, line =>
    findMatches(line).some(printed => isMonetary(printed, quoted)),
  );
}

/** True when `amount.value` equals its quote and is printed in `recognizedText`. */
export function verifyAmount(amount, recognizedText) {
  return isVerified(checkAmount(amount, buildPageText(recognizedText)));
}
