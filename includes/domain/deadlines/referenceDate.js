import {getLanguageCode} from '../languages';
import {findQuotedDates} from '../verification/dates';
import {findDates} from '../verification/findDates';
import {LETTER_DATE_BASES} from './dueDate';

const SLASH_OR_HYPHEN_DATE = /[-/] ?\d\d? ?[-/]/;
// A British bank's sort code, such as `11-15-22`, parses as a month-first date.
const SORT_CODE = /^\d\d-\d\d-\d\d$/;

/** Returns the text that holds the date on which `rule` rests, or null. */
function getDateQuote({calculationBasis, dateQuote, quote}) {
  return dateQuote?.trim() || (calculationBasis === 'due_date' ? quote : null);
}

function findSlashDates(pageText) {
  const lines =
    pageText?.lines.filter(line => SLASH_OR_HYPHEN_DATE.test(line)) ?? [];
  return findDates(lines.join('\n'));
}

function getProvenOrder(pageDates) {
  const orders = new Set(
    pageDates
      .filter(date => !SORT_CODE.test(date.text))
      .map(date => date.provenOrder)
      .filter(Boolean),
  );
  return orders.size === 1 ? [...orders][0] : null;
}

/** English prints both orders, so the model's letter date may itself be a guess. */
function getEarliestLetterDate({issueDate, documentLanguage}, printedDates) {
  const language = getLanguageCode(documentLanguage ?? '');
  // A value that is no two-letter code may stand for English.
  if (language.length === 2 && language !== 'en') {
    return issueDate;
  }
  const printed = printedDates.find(({readings}) =>
    readings.includes(issueDate),
  );
  return printed?.readings[0] ?? issueDate;
}

function getPossibleReadings(quoted, rule, details, pageText) {
  const {readings, readingByOrder} = quoted;
  if (readings.length === 1) {
    return readings;
  }
  const pageDates = findSlashDates(pageText);
  const order = getProvenOrder(pageDates);
  if (order) {
    return [readingByOrder[order]];
  }
  const letterDate = getEarliestLetterDate(details, [quoted, ...pageDates]);
  // A period can run from a date before the letter, such as an invoice date, and
  // a payment reminder can name a due date that has passed.
  const canPrecedeLetter =
    (rule.calculationBasis === 'start_date' &&
      !readings.includes(letterDate)) ||
    rule.referenceDate === readings[0];
  const laterReadings = readings.filter(
    date => letterDate && date >= letterDate,
  );
  return canPrecedeLetter || laterReadings.length === 0
    ? readings
    : laterReadings;
}

function getCandidateDates(rule, details, pageText) {
  const {calculationBasis, referenceDate} = rule;
  if (calculationBasis === 'future_event') {
    return [];
  }
  const quotedDates = findQuotedDates(getDateQuote(rule));
  const getReadings = quoted =>
    getPossibleReadings(quoted, rule, details, pageText);
  const matchingDate = quotedDates.find(({readings}) =>
    readings.includes(referenceDate),
  );
  if (matchingDate) {
    return getReadings(matchingDate);
  }
  const dates = [referenceDate, ...quotedDates.flatMap(getReadings)].filter(
    Boolean,
  );
  if (
    dates.length === 0 &&
    details.issueDate &&
    LETTER_DATE_BASES.includes(calculationBasis)
  ) {
    return [details.issueDate];
  }
  return [...new Set(dates)].sort();
}

/**
 * Returns `{referenceDate, ambiguousDates}` for a deadline rule of the model.
 * `ambiguousDates` is `[earlier, later]` when nothing settles the order of a slash
 * date, or when the model's date contradicts its own quote; otherwise it is null.
 * `referenceDate` is always the earliest candidate, or null without one.
 */
export function resolveReferenceDate(rule, details, pageText) {
  const dates = getCandidateDates(rule, details, pageText);
  return {
    referenceDate: dates[0] ?? null,
    ambiguousDates: dates.length > 1 ? [dates[0], dates.at(-1)] : null,
  };
}
