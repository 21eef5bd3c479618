import moment from 'moment';

/** `offset` is a moment duration, such as `{days: 10}`. */
export function buildDate(today, offset) {
  // A fixed locale keeps ASCII digits, whatever the app's language.
  const date = moment(today).locale('en').add(offset);
  return {iso: date.format('YYYY-MM-DD'), quote: date.format('DD.MM.YYYY')};
}

/** A letter prints a refund without its sign. */
export function buildEuroAmount(value) {
  const digits = Math.abs(value).toFixed(2).replace('.', ',');
  return {quote: `${digits} €`, value, currency: 'EUR'};
}

/** Defaults to a printed due date. `date` is null for a `future_event`. */
export function buildDeadline({date, ...rule}) {
  return {
    calculationBasis: 'due_date',
    dateQuote: date?.quote ?? null,
    referenceDate: date?.iso ?? null,
    time: null,
    periodCount: 0,
    periodUnit: 'days',
    ...rule,
  };
}

export function buildPaymentDeadline(today, offset) {
  const date = buildDate(today, offset);
  return buildDeadline({
    deadlineType: 'payment',
    date,
    quote: `bis zum ${date.quote}`,
  });
}
