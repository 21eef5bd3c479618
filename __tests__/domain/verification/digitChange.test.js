import fc from 'fast-check';
import {
  buildPageText,
  checkAmount,
  checkDate,
  checkIdentifier,
  checkStrength,
} from '../../../includes/domain/verification';

const OPTIONS = {seed: 20270302, numRuns: 500};
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'hi-IN', 'ar-EG', 'fa-IR'];

const digitChange = fc.record({
  position: fc.nat(),
  offset: fc.integer({min: 1, max: 9}),
});

function changeDigit(text, {position, offset}) {
  const digits = [...text.matchAll(/\d/g)];
  const {0: digit, index} = digits[position % digits.length];
  return (
    text.slice(0, index) +
    ((Number(digit) + offset) % 10) +
    text.slice(index + 1)
  );
}

function buildAmount(decimalText, locale) {
  const value = Number(decimalText);
  return {
    value,
    currency: 'EUR',
    quote: value.toLocaleString(locale, {style: 'currency', currency: 'EUR'}),
  };
}

describe('changing any one digit', () => {
  it('makes a verified amount unverified, even when the quote changes with it', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 999999999}),
        fc.constantFrom(...LOCALES),
        digitChange,
        (cents, locale, change) => {
          const decimalText = (cents / 100).toFixed(2);
          const amount = buildAmount(decimalText, locale);
          const changedAmount = buildAmount(
            changeDigit(decimalText, change),
            locale,
          );
          const pageText = buildPageText(
            `15.03.2027, 19,00 %\nTotal ${amount.quote}\nDE89 3704 0044 0532 0130 00`,
          );

          expect(checkAmount(amount, pageText).status).toBe('verified');
          expect(checkAmount(changedAmount, pageText).status).toBe(
            'unverified',
          );
        },
      ),
      OPTIONS,
    );
  });

  it('makes a verified date unverified', () => {
    fc.assert(
      fc.property(fc.nat(7000), digitChange, (dayOffset, change) => {
        const date = new Date(Date.UTC(2020, 0, 1 + dayOffset))
          .toISOString()
          .slice(0, 10);
        const changedDate = changeDigit(date, change);
        const pageText = buildPageText(
          `bis ${date.split('-').reverse().join('.')}`,
        );

        expect(checkDate({date, quote: date}, pageText).status).toBe(
          'verified',
        );
        expect(
          checkDate({date: changedDate, quote: changedDate}, pageText).status,
        ).toBe('unverified');
      }),
      OPTIONS,
    );
  });

  it.each([
    ['identifier', checkIdentifier, /^[A-Z]{2}\d{2}( \d{4}){1,5}$/],
    ['strength', checkStrength, /^[1-9]\d{0,2}(,\d{1,2})? (mg|µg|mg\/5 ml)$/],
  ])('makes a verified %s unverified', (name, checkValue, pattern) => {
    fc.assert(
      fc.property(fc.stringMatching(pattern), digitChange, (value, change) => {
        const pageText = buildPageText(`Wert: ${value}`);

        expect(checkValue(value, pageText).status).toBe('verified');
        expect(checkValue(changeDigit(value, change), pageText).status).toBe(
          'unverified',
        );
      }),
      OPTIONS,
    );
  });
});
