import {computeInitialDueDate} from '../../../includes/domain/deadlines/initialDueDate';

const DETAILS = {
  country: 'GB',
  region: null,
  documentLanguage: 'en',
  issueDate: '2026-05-05',
};
const RULE = {
  calculationBasis: 'due_date',
  quote: 'by 07/08/2026',
  dateQuote: '07/08/2026',
  referenceDate: '2026-08-07',
  periodCount: 0,
  periodUnit: 'days',
};

describe('computeInitialDueDate', () => {
  it.each([
    ['nothing settles the order', '05/05/2026', '2026-07-08'],
    ['another date is day-first', '25/04/2026', '2026-08-07'],
    ['another date is month-first', '04/25/2026', '2026-07-08'],
    ['other dates use both orders', '25/04/2026 04/26/2026', '2026-07-08'],
    ['a sort code resembles a date', 'Sort code 20-11-34', '2026-07-08'],
    ['a file number resembles a date', 'AB/25/04/2026', '2026-07-08'],
  ])('resolves 07/08/2026 when %s', (description, otherText, expected) => {
    expect(
      computeInitialDueDate(RULE, DETAILS, `${otherText}\nby 07/08/2026`),
    ).toBe(expected);
  });

  it('excludes a reading before the letter date', () => {
    expect(
      computeInitialDueDate(RULE, {...DETAILS, issueDate: '2026-07-20'}, ''),
    ).toBe('2026-08-07');
  });

  it('keeps an overdue date that the model reports', () => {
    const rule = {...RULE, referenceDate: '2026-07-08'};
    expect(
      computeInitialDueDate(rule, {...DETAILS, issueDate: '2026-07-20'}, ''),
    ).toBe('2026-07-08');
  });

  it('does not rely on a letter date that is itself ambiguous', () => {
    const details = {...DETAILS, issueDate: '2026-08-06'};
    expect(
      computeInitialDueDate(RULE, details, '06/08/2026\nby 07/08/2026'),
    ).toBe('2026-07-08');
  });

  it.each(['EN', 'English', ''])(
    'treats documentLanguage "%s" as English',
    documentLanguage => {
      const details = {...DETAILS, documentLanguage, issueDate: '2026-08-06'};
      expect(
        computeInitialDueDate(RULE, details, '06/08/2026\nby 07/08/2026'),
      ).toBe('2026-07-08');
    },
  );

  it('does not rely on an ambiguous letter date in the format of a sort code', () => {
    const details = {...DETAILS, issueDate: '2026-08-06'};
    expect(
      computeInitialDueDate(RULE, details, '06-08-26\nby 07/08/2026'),
    ).toBe('2026-07-08');
  });

  it('lets a start date precede the letter date', () => {
    const rule = {...RULE, calculationBasis: 'start_date', periodCount: 20};
    expect(
      computeInitialDueDate(rule, {...DETAILS, issueDate: '2026-07-20'}, ''),
    ).toBe('2026-07-28');
  });

  it('takes the earlier date when the model contradicts its quote', () => {
    expect(
      computeInitialDueDate({...RULE, dateQuote: '1 August 2026'}, DETAILS, ''),
    ).toBe('2026-08-01');
  });

  it('reads the date from quote when dateQuote is blank', () => {
    expect(computeInitialDueDate({...RULE, dateQuote: ''}, DETAILS, '')).toBe(
      '2026-07-08',
    );
  });

  it('keeps the date of the model when the quote has no year', () => {
    expect(
      computeInitialDueDate({...RULE, dateQuote: '7 August'}, DETAILS, ''),
    ).toBe('2026-08-07');
  });

  it('counts from the letter date when a receipt rule has no reference date', () => {
    const rule = {
      ...RULE,
      calculationBasis: 'receipt_date',
      dateQuote: null,
      referenceDate: null,
      periodCount: 14,
    };
    expect(computeInitialDueDate(rule, DETAILS, '')).toBe('2026-05-19');
  });
});
