import {getMonthNumber} from './monthNames';
import {LETTERS} from './normalizeText';
import {getMatchContext} from './pageText';

const NUMBER = '(\\d{1,2})';
const YEAR = '((?:19|20)\\d{2})';
const ANY_YEAR = '((?:19|20)?\\d{2})';
const ORDINAL = '(?:st|nd|rd|th|er|-?го|\\.?[º°]|[.»"])?';
// Four Levantine month names have a second word that starts with the article.
const NAME = `([${LETTERS}]{2,12}(?: \\u0627\\u0644[${LETTERS}]+)?)`;

// `orders` lists the possible meanings of the three groups of `source`.
const FORMATS = [
  {orders: ['ymd'], source: `${YEAR}[-/.]${NUMBER}[-/.]${NUMBER}`},
  {orders: ['ymd'], source: `${YEAR} *年 *${NUMBER} *月 *${NUMBER} *[日号]`},
  {orders: ['dmy'], source: `${NUMBER}\\.${NUMBER}\\.(\\d{2})`},
  {orders: ['dmy'], source: `${NUMBER}\\. ?${NUMBER}\\. ?${YEAR}`},
  {orders: ['dmy', 'mdy'], source: `${NUMBER} ?/ ?${NUMBER} ?/ ?${ANY_YEAR}`},
  {orders: ['dmy', 'mdy'], source: `${NUMBER}-${NUMBER}-${ANY_YEAR}`},
  {orders: ['dmy'], source: `${NUMBER}-([a-z]{3})-(\\d{2})`},
  {
    orders: ['dmy'],
    source: `${NUMBER} +thang +${NUMBER}(?: +nam +|,? +|/)${YEAR}`,
  },
  {
    orders: ['dmy'],
    source: `${NUMBER}${ORDINAL}[ /-]{0,3}(?:de |of )?${NAME}[.,]{0,2}[ /-]{0,3}(?:del? )?${YEAR}`,
  },
  {
    orders: ['mdy'],
    source: `([a-z]{3,9})\\.? +${NUMBER}${ORDINAL}(?: ?, *| +)${YEAR}`,
  },
].map(({orders, source}) => ({
  orders,
  pattern: new RegExp(`\\b${source}`, 'g'),
}));

function buildIsoDate(match, order) {
  const [yearText, monthText, dayText] = ['y', 'm', 'd'].map(
    field => match[order.indexOf(field) + 1],
  );
  const year = Number(yearText.padStart(4, '20'));
  const monthIndex = Number(getMonthNumber(monthText) ?? monthText) - 1;
  const date = new Date(Date.UTC(year, monthIndex, Number(dayText)));
  return date.getUTCMonth() === monthIndex
    ? date.toISOString().slice(0, 10)
    : null;
}

/** True inside a longer number, such as the file number `12/03/2027/118`. */
function isFragment(match) {
  const {before, after} = getMatchContext(match);
  if (/\d$/.test(match[0]) && /^,?\d/.test(after)) {
    return true;
  }
  const separator = /^\d+([-/.])\d/.exec(match[0])?.[1];
  const separatorBefore =
    /(?:\d[-/.]|[a-z][-/])$/.test(before) && before.at(-1);
  const separatorAfter = /^[-/.]\d/.test(after) && after[0];
  return separator === separatorBefore || separator === separatorAfter;
}

function parseMatch(match, orders) {
  const dates = orders.map(order => buildIsoDate(match, order));
  const validOrders = orders.filter((order, index) => dates[index]);
  return {
    text: match[0],
    readings: [...new Set(dates.filter(Boolean))].sort(),
    provenOrder:
      orders.length > 1 && validOrders.length === 1 ? validOrders[0] : null,
    readingByOrder: Object.fromEntries(
      orders.map((order, index) => [order, dates[index]]),
    ),
  };
}

/**
 * Returns the complete Gregorian dates in normalized `text`, each as
 * `{text, readings, readingByOrder, provenOrder}`. `readings` holds one ISO date,
 * or two in ascending order for `07/08/2026`. `provenOrder` is `'dmy'` or `'mdy'`
 * for a date such as `25/08/2026`, which shows the order that its page uses.
 */
export function findDates(text) {
  return FORMATS.flatMap(({orders, pattern}) =>
    [...text.matchAll(pattern)]
      .filter(match => !isFragment(match))
      .map(match => parseMatch(match, orders))
      .filter(date => date.readings.length > 0),
  );
}

/** Replaces each date with a delimiter, so that its parts are not read as numbers. */
export function maskDates(line) {
  return findDates(line).reduce(
    (maskedLine, date) => maskedLine.replace(date.text, ' | '),
    line,
  );
}
