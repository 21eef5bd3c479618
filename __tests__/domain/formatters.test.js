import {removeBidiControls} from '../../includes/domain/bidi';
import {createFormatters} from '../../includes/domain/formatters';
import {resolveLocale} from '../../includes/domain/languages';

function getVisibleText(text) {
  return removeBidiControls(text).replace(/\s/g, ' ');
}

describe.each([
  ['en', '20 January 2027', '€12,345.60'],
  ['de', '20. Januar 2027', '12.345,60 €'],
  ['fr', '20 janvier 2027', '12 345,60 €'],
  ['es', '20 de enero de 2027', '12.345,60 €'],
  ['it', '20 gennaio 2027', '12.345,60 €'],
  ['pt', '20 de janeiro de 2027', '€ 12.345,60'],
  ['pl', '20 stycznia 2027', '12 345,60 €'],
  ['ro', '20 ianuarie 2027', '12.345,60 EUR'],
  ['tr', '20 Ocak 2027', '€12.345,60'],
  ['ru', '20 января 2027 г.', '12 345,60 €'],
  ['uk', '20 січня 2027 р.', '12 345,60 EUR'],
  ['ar', '20 يناير 2027', '12,345.60 €'],
  ['fa', '۲۰ ژانویهٔ ۲۰۲۷', '€۱۲٬۳۴۵٫۶۰'],
  ['zh', '2027年1月20日', '€12,345.60'],
  ['hi', '20 जनवरी 2027', '€12,345.60'],
  ['vi', '20 tháng 1, 2027', '12.345,60 €'],
])('formatters for %s', (language, expectedDate, expectedAmount) => {
  const {formatAmount, formatDate} = createFormatters(
    resolveLocale(language, []),
  );

  it('formats a Gregorian date with its month name', () => {
    expect(getVisibleText(formatDate('2027-01-20', 'long'))).toBe(expectedDate);
  });

  it('formats an amount', () => {
    expect(
      getVisibleText(formatAmount({value: 12345.6, currency: 'EUR'})),
    ).toBe(expectedAmount);
  });
});

describe('formatDate', () => {
  it.each([
    ['de-DE-u-ca-buddhist', '20. Januar 2027'],
    ['de_AT', '20. Jänner 2027'],
    ['en-US-x-private', 'January 20, 2027'],
    ['ar-SA', '٢٠ يناير ٢٠٢٧'],
    ['fa-AF', '۲۰ جنوری ۲۰۲۷'],
  ])('uses the Gregorian calendar for %s', (locale, expected) => {
    expect(createFormatters(locale).formatDate('2027-01-20', 'long')).toBe(
      expected,
    );
  });

  it('joins a time and its day period with a no-break space', () => {
    expect(createFormatters('ar').formatDate('2027-01-20T09:30', 'time')).toBe(
      '09:30\u00A0ص',
    );
  });

  it('shows a timestamp in local time', () => {
    expect(
      createFormatters('de').formatDate('2027-07-01T22:30:00Z', 'time'),
    ).toBe('00:30');
  });
});

describe('formatAmount', () => {
  const {formatAmount} = createFormatters('en-GB');

  it('does not round a unit price', () => {
    expect(formatAmount({value: 0.3249, currency: 'EUR'})).toBe('€0.3249');
  });

  it('shows two decimals without a currency', () => {
    expect(formatAmount({value: 5, currency: null})).toBe('5.00');
  });
});
