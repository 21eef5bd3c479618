import {findAmounts} from './findAmounts';
import {findDates, maskDates} from './findDates';
import {normalizeText} from './normalizeText';
import {
  searchLines,
  searchWrappedLines,
  UNAVAILABLE,
  UNVERIFIED,
} from './pageText';

const TIME =
  /\b(\d{1,2})(?:(?:[:.]| ?(?:h|gio|点|时) ?)(\d{2})(?::\d{2})?(?!\d)|(?= ?(?:(?:uhr|h|heures|horas|gio|[ap]\.?m)\b|点|时|बजे)))(?: ?([ap])\.?m\b)?/g;

/** Returns the dates in a model's `quote`, which may be null. See `findDates`. */
export function findQuotedDates(quote) {
  return findDates(normalizeText(quote ?? '').replace(/\s+/g, ' '));
}

function isSameNotation({readingByOrder: first}, {readingByOrder: second}) {
  return first.dmy === second.dmy && first.mdy === second.mdy;
}

/**
 * Returns the verification of the ISO `date`. Either reading of a slash date
 * passes; `resolveReferenceDate` decides whether the order is settled.
 */
export function checkDate({date, quote}, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const quotedDates = findQuotedDates(quote).filter(({readings}) =>
    readings.includes(date),
  );
  if (quotedDates.length === 0) {
    return UNVERIFIED;
  }
  // A quote that spells out the month does not settle an ambiguous date on the page.
  const isMatch = printed =>
    printed.readings.includes(date) &&
    (printed.readings.length === 1 ||
      quotedDates.some(quoted => isSameNotation(quoted, printed)));
  return searchWrappedLines(pageText, date.slice(2, 4), line =>
    findDates(line).some(isMatch),
  );
}

function formatTime([, hourText, minuteText = '00', meridiem]) {
  const printedHour = Number(hourText);
  const isTwelveHourClock = meridiem && printedHour <= 12;
  const hour = isTwelveHourClock
    ? (printedHour % 12) + (meridiem === 'p' ? 12 : 0)
    : printedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}

function isAmount(timeMatch) {
  return findAmounts(timeMatch.input, 2).some(
    ({value, currencies}) =>
      currencies.length > 0 && value === Number(timeMatch[0]),
  );
}

/** Returns the verification of a time of day in the format `HH:MM`. */
export function checkTime(time, pageText) {
  if (!pageText) {
    return UNAVAILABLE;
  }
  const hasTime = line =>
    [...line.matchAll(TIME)].some(
      match => formatTime(match) === time && !isAmount(match),
    );
  return searchLines(
    pageText,
    '',
    line => hasTime(line) && hasTime(maskDates(line)),
  );
}
