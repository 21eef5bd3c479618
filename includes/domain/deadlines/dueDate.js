import {
  addBusinessDays,
  addToDate,
  FRIDAY,
  isIsoDate,
  moveToBusinessDay,
  SATURDAY,
} from './calendar';

const THREE_DAY_STATES = ['BW', 'BY', 'HE', 'MV'];
const FOUR_DAY_STATES = 'BB BE HB HH NI NW RP SH SL SN ST TH'.split(' ');
const GERMAN_STATES = [...THREE_DAY_STATES, ...FOUR_DAY_STATES];
const FOUR_DAY_RULE_START_DATE = '2025-01-01';

const NOTICE_BASES = [
  'social_security_notice',
  'tax_notice',
  'authority_notice',
];
/** The bases whose `referenceDate` is the letter date or a later posting date. */
export const LETTER_DATE_BASES = ['receipt_date', ...NOTICE_BASES];
const PERIOD_BASES = ['start_date', ...LETTER_DATE_BASES];

const LAST_WEEKDAY_BY_UNIT = {mon_fri_days: FRIDAY, mon_sat_days: SATURDAY};
// A longer period is treated as a model error and yields no date.
const MAX_COUNT_BY_UNIT = {
  days: 1830,
  weeks: 260,
  months: 120,
  mon_fri_days: 366,
  mon_sat_days: 366,
};

function isValidPeriod({periodCount, periodUnit}) {
  return (
    Number.isInteger(periodCount) &&
    Math.abs(periodCount) <= MAX_COUNT_BY_UNIT[periodUnit]
  );
}

function getHolidayRegion({periodCount}, {country, region}) {
  if (country !== 'DE') {
    return null;
  }
  if (GERMAN_STATES.includes(region)) {
    return region;
  }
  // The earlier date takes the fewest holidays forward and the most backward.
  return periodCount < 0 ? 'ALL' : 'BUND';
}

function getDeliveryDayCount({calculationBasis, referenceDate}, region) {
  if (referenceDate < FOUR_DAY_RULE_START_DATE) {
    return 3;
  }
  return calculationBasis === 'authority_notice' &&
    !FOUR_DAY_STATES.includes(region)
    ? 3
    : 4;
}

function buildNoticeSteps(rule, jurisdiction) {
  const dayCount = getDeliveryDayCount(rule, jurisdiction.region);
  const date = addToDate(rule.referenceDate, dayCount, 'days');
  const steps = [
    {type: 'posted', date: rule.referenceDate},
    {type: 'deemed_received', date, dayCount},
  ];
  const businessDate = moveToBusinessDay(
    date,
    getHolidayRegion(rule, jurisdiction),
  );
  if (rule.calculationBasis === 'tax_notice' && businessDate !== date) {
    steps.push({type: 'receipt_moved', date: businessDate});
  }
  return steps;
}

/** The period starts after the date of the last step. No steps means no known start. */
function buildStartSteps(rule, jurisdiction) {
  const {calculationBasis, referenceDate, receiptDate, periodCount} = rule;
  if (calculationBasis === 'receipt_date' && isIsoDate(receiptDate)) {
    return [{type: 'received', date: receiptDate}];
  }
  if (!PERIOD_BASES.includes(calculationBasis) || !isIsoDate(referenceDate)) {
    return [];
  }
  if (
    NOTICE_BASES.includes(calculationBasis) &&
    jurisdiction.country === 'DE' &&
    periodCount > 0
  ) {
    return buildNoticeSteps(rule, jurisdiction);
  }
  return [
    {
      type: calculationBasis === 'start_date' ? 'period_start' : 'letter_date',
      date: referenceDate,
    },
  ];
}

function buildEndSteps(startDate, {periodCount, periodUnit}, holidayRegion) {
  const lastWeekday = LAST_WEEKDAY_BY_UNIT[periodUnit];
  const date = lastWeekday
    ? addBusinessDays(startDate, periodCount, {holidayRegion, lastWeekday})
    : addToDate(startDate, periodCount, periodUnit);
  const steps = [{type: 'period_end', date, periodCount, periodUnit}];
  const dueDate =
    holidayRegion && periodCount > 0
      ? moveToBusinessDay(date, holidayRegion)
      : date;
  if (dueDate !== date) {
    steps.push({type: 'end_moved', date: dueDate});
  }
  return steps;
}

/**
 * Computes `{dueDate, calculationSteps}`; `dueDate` is `YYYY-MM-DD` or null.
 *
 * `rule` is `{calculationBasis, referenceDate, periodCount, periodUnit}`, with an
 * optional user-entered `receiptDate`. `jurisdiction` is `{country, region}`.
 *
 * A printed due date has no steps. Otherwise each step is `{type, date}`:
 * 1. one of `period_start`, `letter_date`, `received` and `posted`;
 * 2. after `posted`, `deemed_received` with `dayCount`, then possibly `receipt_moved`;
 * 3. `period_end` with `periodCount` and `periodUnit`, then possibly `end_moved`.
 */
export function computeDueDate(rule, jurisdiction = {}) {
  if (rule.calculationBasis === 'due_date') {
    return {
      dueDate: isIsoDate(rule.referenceDate) ? rule.referenceDate : null,
      calculationSteps: [],
    };
  }
  const startSteps = buildStartSteps(rule, jurisdiction);
  if (startSteps.length === 0 || !isValidPeriod(rule)) {
    return {dueDate: null, calculationSteps: []};
  }
  const endSteps = buildEndSteps(
    startSteps.at(-1).date,
    rule,
    getHolidayRegion(rule, jurisdiction),
  );
  return {
    dueDate: endSteps.at(-1).date,
    calculationSteps: [...startSteps, ...endSteps],
  };
}
