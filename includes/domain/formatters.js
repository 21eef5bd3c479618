import moment from 'moment';
import {normalizeLocale} from './languages';

const DATE_STYLES = {
  short: {day: 'numeric', month: 'short', year: 'numeric'},
  long: {day: 'numeric', month: 'long', year: 'numeric'},
  shortWithWeekday: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  weekdayAndDay: {weekday: 'long', day: 'numeric', month: 'long'},
  dayAndMonth: {day: 'numeric', month: 'long'},
  month: {month: 'long'},
  monthAndYear: {month: 'long', year: 'numeric'},
  narrowWeekday: {weekday: 'narrow'},
  time: {hour: '2-digit', minute: '2-digit'},
};

// Constructing an Intl formatter is a slow native call on Hermes.
const intlFormatters = new Map();

function getIntlFormatter(IntlFormat, locale, options) {
  const key = `${locale} ${JSON.stringify(options)}`;
  if (!intlFormatters.has(key)) {
    intlFormatters.set(key, new IntlFormat(locale, options));
  }
  return intlFormatters.get(key);
}

export function createFormatters(requestedLocale) {
  const locale = normalizeLocale(requestedLocale);

  function formatNumber(value, options = {}) {
    return getIntlFormatter(Intl.NumberFormat, locale, options).format(value);
  }

  /** Keeps up to 4 decimals, so that a printed unit price is not rounded. */
  function formatAmount({value, currency}) {
    const options = currency
      ? {style: 'currency', currency}
      : {minimumFractionDigits: 2};
    return formatNumber(value, {...options, maximumFractionDigits: 4});
  }

  /**
   * `date` is a Date, an ISO timestamp or a local `YYYY-MM-DD`. The calendar is
   * Gregorian in every locale, to match the letter.
   */
  function formatDate(date, style = 'short') {
    // A cached formatter keeps the time zone of its construction, which would
    // shift a due date after travel. It formats the local time as UTC instead.
    const text = getIntlFormatter(
      Intl.DateTimeFormat,
      `${locale}-u-ca-gregory`,
      {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      },
    ).format(moment(date).utc(true).toDate());
    // A line break must not separate `09:30` from its AM or PM.
    return style === 'time' ? text.replaceAll(' ', '\u00A0') : text;
  }

  return {formatAmount, formatDate, formatNumber};
}
