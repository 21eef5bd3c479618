import moment from 'moment';
import {computeDueDate} from '../../../includes/domain/deadlines/dueDate';

const GERMANY = {country: 'DE', region: null};
const FRANCE = {country: 'FR', region: null};

function buildRule(
  calculationBasis,
  referenceDate,
  periodCount = 1,
  periodUnit = 'months',
) {
  return {calculationBasis, referenceDate, periodCount, periodUnit};
}

function getDueDate(rule, jurisdiction = GERMANY) {
  return computeDueDate(rule, jurisdiction).dueDate;
}

afterEach(() => {
  jest.useRealTimers();
  moment.locale('en');
});

describe('computeDueDate', () => {
  it('counts a Jobcenter notice from its posting date, not from today', () => {
    jest.useFakeTimers({now: new Date('2027-03-20T10:00:00')});
    expect(
      computeDueDate(
        buildRule('social_security_notice', '2027-03-02'),
        GERMANY,
      ),
    ).toEqual({
      dueDate: '2027-04-06',
      calculationSteps: [
        {type: 'posted', date: '2027-03-02'},
        {type: 'deemed_received', date: '2027-03-06', dayCount: 4},
        {
          type: 'period_end',
          date: '2027-04-06',
          periodCount: 1,
          periodUnit: 'months',
        },
      ],
    });
  });

  it('moves the receipt of a tax notice off a weekend', () => {
    expect(getDueDate(buildRule('tax_notice', '2027-03-02'))).toBe(
      '2027-04-08',
    );
  });

  it.each([
    ['NW', '2027-04-06'],
    ['HE', '2027-04-05'],
    [null, '2027-04-05'],
    ['ALL', '2027-04-05'],
    ['Atlantis', '2027-04-05'],
  ])('ends an authority notice from region %s on %s', (region, expected) => {
    expect(
      getDueDate(buildRule('authority_notice', '2027-03-02'), {
        country: 'DE',
        region,
      }),
    ).toBe(expected);
  });

  it('adds 3 days to a notice posted before 2025', () => {
    expect(getDueDate(buildRule('tax_notice', '2024-10-08'))).toBe(
      '2024-11-11',
    );
  });

  it('counts a fine without an envelope from the letter date with no added days', () => {
    expect(
      getDueDate(buildRule('receipt_date', '2027-03-02', 2, 'weeks')),
    ).toBe('2027-03-16');
  });

  it('ends one month from 31 January on 28 February outside Germany', () => {
    expect(getDueDate(buildRule('start_date', '2027-01-31'), FRANCE)).toBe(
      '2027-02-28',
    );
  });

  it('moves an end on Good Friday past Easter in Germany', () => {
    const {calculationSteps} = computeDueDate(
      buildRule('start_date', '2027-02-26'),
      GERMANY,
    );
    expect(calculationSteps.at(-1)).toEqual({
      type: 'end_moved',
      date: '2027-03-30',
    });
  });

  it.each([
    ['BY', '2027-01-07'],
    [null, '2027-01-06'],
  ])('resolves an end on Epiphany in region %s to %s', (region, expected) => {
    expect(
      getDueDate(buildRule('start_date', '2026-12-06'), {
        country: 'DE',
        region,
      }),
    ).toBe(expected);
  });

  it('ignores a holiday that only part of the state observes', () => {
    expect(
      getDueDate(buildRule('start_date', '2028-07-15'), {
        country: 'DE',
        region: 'BY',
      }),
    ).toBe('2028-08-15');
  });

  it.each([
    ['mon_fri_days', '2027-03-31'],
    ['mon_sat_days', '2027-03-30'],
  ])('skips holidays when counting %s', (periodUnit, expected) => {
    expect(
      getDueDate(buildRule('start_date', '2027-03-24', 3, periodUnit)),
    ).toBe(expected);
  });

  it('keeps a printed due date on a Sunday', () => {
    expect(getDueDate(buildRule('due_date', '2027-02-28'))).toBe('2027-02-28');
  });

  it('never moves a negative period later', () => {
    expect(getDueDate(buildRule('start_date', '2027-05-31', -3))).toBe(
      '2027-02-28',
    );
  });

  it('adds no days for a German basis outside Germany', () => {
    expect(getDueDate(buildRule('tax_notice', '2027-03-02'), FRANCE)).toBe(
      '2027-04-02',
    );
  });

  it.each([
    buildRule('future_event', '2027-03-02'),
    buildRule('start_date', null),
    buildRule('due_date', '2027-02-30'),
    buildRule('start_date', '9999-12-31'),
    buildRule('start_date', '2027-03-02', 1e9, 'mon_fri_days'),
    buildRule('start_date', '2027-03-02', -1e9),
    buildRule('start_date', '2027-03-02', 1, 'years'),
  ])('returns no date for %j', rule => {
    expect(computeDueDate(rule, GERMANY)).toEqual({
      dueDate: null,
      calculationSteps: [],
    });
  });

  it('returns ASCII digits under an Arabic locale', () => {
    moment.locale('ar');
    expect(getDueDate(buildRule('tax_notice', '2027-03-02'))).toBe(
      '2027-04-08',
    );
  });
});
