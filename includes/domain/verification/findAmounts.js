import {getCurrencyCodes} from './currencies';
import {maskDates} from './findDates';
import {LETTERS} from './normalizeText';
import {getMatchContext} from './pageText';
import {parseNumber} from './parseNumber';
import {createWordLookup} from './vocabulary';

const SPACE_GROUPED_NUMBER =
  "\\d{1,3}(?: \\d{3})+(?:[.,\\u066b]\\d+)?(?![.,']?\\d)";
const PERSIAN_FRACTION = '/\\d{1,2}(?= ?[\\u0621-\\u064a])';
const NUMBER = new RegExp(
  `${SPACE_GROUPED_NUMBER}|\\d+(?:[.,'\\u066b]\\d+)*(?:${PERSIAN_FRACTION})?`,
  'g',
);

const IBAN = /\b[a-z]{2}\d{2} [a-z\d]{4}(?: \d{1,4}(?![.,]?\d)){2,7}/g;
// On a bill, `Phone 39.99` is a charge and not a phone number.
const PHONE_NUMBER =
  /(?:\b(?:tel|telefon|phone|fax)[.: ]+(?![.: ]*\d{1,3}(?:[ .,']?\d{3})?[.,]\d\d(?![.,]?\d))|\+\d{1,3} (?=[\d ()/-]{9}))[\d ()/.-]+(?![,\d])/g;

// The currency takes the place of the decimal separator: `12€50`, `12 руб. 50 коп.`
const INFIX_EURO = /(?<=\d)(?<![.,]\d\d?)(€)(\d{2})(?![.,]?\d|€)/g;
const INFIX_RUBLE_OR_HRYVNIA = /(?<=\d) ?(руб|грн)[а-я]*\.? ?(\d{2}) ?коп/g;

const WORD = `[a-z]{0,2}\\$|[€£¥₹₺₽₴₫₩₪%‰°§]|人民币|[欧美日港]元|港币|英镑|[元円万亿]|[\\u0621-\\u064a]\\.[\\u0621-\\u064a]|[${LETTERS}]+`;
const PRECEDING_WORD = new RegExp(`(${WORD})[.):]* *-?$`);
const FOLLOWING_WORD = new RegExp(`^(?:[.,/]?-+)? *(${WORD})( *-?\\d)?`);

const FRAGMENT_PREFIX = /(?:\d[-/:]|[a-z][-/]?|(?:^| )[.,]|#)$/;
const FRAGMENT_SUFFIX = /^(?:[-/:]\d|-?(?!cr\b)[a-z])/;
const DAY_AND_MONTH = /^(?:[12]?\d|3[01])\.(?:0[1-9]|1[0-2])$/;
const ZERO_CENTS_DASH = /^[.,/]-/;
const LEADING_MINUS = /(?:^|[^\d.,-])-(?:[a-z]{0,3}[$€£¥₹₺₽₴]? ?)$/;
const TRAILING_MINUS = /^(?:-(?![-\d])| ?(?:€|eur)-(?!\S))/;
// English bills mark a balance in the customer's favor as `45.00 CR`.
const CREDIT_SUFFIX = /^ *cr\b/;

const getUnitType = createWordLookup({
  measure:
    '% ‰ ° prozent percent kg g mg km m cm mm qm l ml kw kwh gb mb ct cent cents stk stück',
  time: 'uhr h std min pm tage tagen days wochen weeks monate monaten months',
  multiplier:
    'k tsd mio mrd million millionen millions millones mil mln тыс тис млн ألف مليون هزار میلیون lakh crore लाख करोड़ nghìn triệu 万 亿',
});

/** Recognition sometimes inserts a space into a number: `75, 50` or `1. 471,60`. */
function isSplitNumber(text, {before, after}) {
  const isTail =
    /(?:^|[^\d.,])\d{1,3}(?:[.,]\d{3})*(?:[.,] | [.,] ?)$/.test(before) &&
    /^(?:\d{2}$|\d{3}(?!\d))/.test(text);
  const isHead =
    /^(?:[.,] | [.,] ?)\d{2}/.test(after) && !/[.,]\d{2}$/.test(text);
  return isTail || isHead;
}

/** A currency between two numbers belongs to the second in `2 € 9,99` and `1.00 $9.99`. */
function getSuffixCodes(text, after, hasPrefix) {
  const [, word = '', nextNumber] = FOLLOWING_WORD.exec(after) ?? [];
  const isPrefixOfNext =
    nextNumber &&
    (hasPrefix || /^\d+$/.test(text) || !nextNumber.startsWith(' '));
  return isPrefixOfNext ? null : getCurrencyCodes(word);
}

function readToken(match, previousToken) {
  const context = getMatchContext(match);
  const label = PRECEDING_WORD.exec(context.before)?.[1] ?? '';
  const isSuffixOfPrevious =
    previousToken?.suffixCodes &&
    match.input.slice(previousToken.endIndex, match.index).trim() === label;
  const prefixCodes = isSuffixOfPrevious ? null : getCurrencyCodes(label);
  return {
    ...context,
    text: match[0],
    endIndex: match.index + match[0].length,
    label,
    prefixCodes,
    suffixCodes: getSuffixCodes(match[0], context.after, prefixCodes !== null),
  };
}

function isFragment(token) {
  const {text, before, after, prefixCodes, suffixCodes} = token;
  return (
    (!prefixCodes && FRAGMENT_PREFIX.test(before)) ||
    (!suffixCodes && (FRAGMENT_SUFFIX.test(after) || text.includes('/'))) ||
    isSplitNumber(text, token)
  );
}

function hasOtherUnit({before, after}) {
  // Turkish prints the percent sign first.
  const hasUnitPrefix = /(?:%|§ ?)$/.test(before) && !/\d ?%$/.test(before);
  return hasUnitPrefix || Boolean(getUnitType(FOLLOWING_WORD.exec(after)?.[1]));
}

function hasMinusSign({before, after}) {
  // A dash with a space after it is punctuation.
  return (
    (LEADING_MINUS.test(before) && !before.endsWith('- ')) ||
    TRAILING_MINUS.test(after) ||
    CREDIT_SUFFIX.test(after)
  );
}

function hasAmountFormat({text, after}, {fractionLength}, decimalCount) {
  if (DAY_AND_MONTH.test(text) && after.startsWith('.')) {
    return false;
  }
  return (
    fractionLength >= 2 ||
    ZERO_CENTS_DASH.test(after) ||
    (decimalCount === 0 && /[.,']\d{3}$/.test(text))
  );
}

/**
 * Returns the numbers of a normalized `line` that can be amounts, each as
 * `{value, isNegative, currencies, hasAmountFormat, label}`. `value` is unsigned,
 * `currencies` has one list of possible codes per adjacent currency symbol, and
 * `label` is the preceding word.
 */
export function findAmounts(line, decimalCount) {
  const maskedLine = maskDates(line)
    .replace(IBAN, ' | ')
    .replace(PHONE_NUMBER, ' | ')
    .replace(INFIX_EURO, ',$2 $1')
    .replace(INFIX_RUBLE_OR_HRYVNIA, ',$2 $1 ');
  const amounts = [];
  let token = null;
  for (const match of maskedLine.matchAll(NUMBER)) {
    token = readToken(match, token);
    const number = parseNumber(token.text, decimalCount);
    if (number && !isFragment(token) && !hasOtherUnit(token)) {
      amounts.push({
        value: number.value,
        isNegative: hasMinusSign(token),
        currencies: [token.prefixCodes, token.suffixCodes].filter(Boolean),
        hasAmountFormat: hasAmountFormat(token, number, decimalCount),
        label: token.label,
      });
    }
  }
  return amounts;
}
