import {getHolidays} from 'feiertagejs';
import moment from 'moment';

export const FRIDAY = 5;
export const SATURDAY = 6;

const holidayCache = new Map();

// `toISOString` keeps ASCII digits; moment's `format` follows the global locale.
function formatIsoDate(date) {
  return date.toISOString().slice(0, 10);
}

function parseIsoDate(date) {
  return moment.utc(Date.parse(date));
}

/** True for an existing `YYYY-MM-DD` date from 1900 to 2199. */
export function isIsoDate(date) {
  if (!/^(?:19|20|21)\d{2}-\d{2}-\d{2}$/.test(date)) {
    return false;
  }
  const parsedDate = parseIsoDate(date);
  return parsedDate.isValid() && formatIsoDate(parsedDate) === date;
}

/** `unit` is `days`, `weeks` or `months`. A missing day number becomes the month's last day. */
export function addToDate(date, count, unit) {
  return formatIsoDate(parseIsoDate(date).add(count, unit));
}

// feiertagejs's `isHoliday` builds several Intl formatters per call, and its
// `dateString` depends on the device's time zone; `date` is noon UTC.
function getHolidayDates(year, holidayRegion) {
  const cacheKey = `${year}-${holidayRegion}`;
  if (!holidayCache.has(cacheKey)) {
    const dates = getHolidays(year, holidayRegion)
      // Assumption Day is a holiday in only some Bavarian municipalities.
      .filter(
        ({name}) => !(holidayRegion === 'BY' && name === 'MARIAHIMMELFAHRT'),
      )
      .map(holiday => formatIsoDate(holiday.date));
    holidayCache.set(cacheKey, dates);
  }
  return holidayCache.get(cacheKey);
}

function isBusinessDay(date, {holidayRegion, lastWeekday}) {
  if (parseIsoDate(date).isoWeekday() > lastWeekday) {
    return false;
  }
  return (
    !holidayRegion ||
    !getHolidayDates(date.slice(0, 4), holidayRegion).includes(date)
  );
}

/**
 * Adds `count` business days; a negative `count` goes back. `calendar` is
 * `{holidayRegion, lastWeekday}`, with a feiertagejs region or null for no holidays.
 */
export function addBusinessDays(date, count, calendar) {
  let currentDate = date;
  let remainingCount = Math.abs(count);
  while (remainingCount > 0) {
    currentDate = addToDate(currentDate, Math.sign(count), 'days');
    if (isBusinessDay(currentDate, calendar)) {
      remainingCount -= 1;
    }
  }
  return currentDate;
}

/** Returns the first day from Monday to Friday, on or after `date`, that is no holiday. */
export function moveToBusinessDay(date, holidayRegion) {
  const calendar = {holidayRegion, lastWeekday: FRIDAY};
  return isBusinessDay(date, calendar)
    ? date
    : addBusinessDays(date, 1, calendar);
}
