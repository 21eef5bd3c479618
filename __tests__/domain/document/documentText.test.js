import {
  describeCalculationSteps,
  describeTimeLeft,
} from '../../../includes/domain/deadlines/deadlineText';
import {describeNotificationTime} from '../../../includes/domain/deadlines/reminderText';
import {buildDocumentFacts} from '../../../includes/domain/document/documentFacts';
import {
  describeAmountHeading,
  describePaymentDetails,
} from '../../../includes/domain/document/documentText';
import {createFormatters} from '../../../includes/domain/formatters';
import {createI18n} from '../../../includes/locales';
import {AMOUNT, buildInvoice, RECEIPT_RULE} from './fixtures';

const {t} = createI18n('en');
const formatters = createFormatters('en-GB');
const NOW = new Date('2027-03-20T23:30');

function buildFacts(details) {
  return buildDocumentFacts(buildInvoice(details));
}

describe('describeTimeLeft', () => {
  it.each([
    [{dueDate: '2027-03-30'}, 'Due in 10 days'],
    [{dueDate: '2027-03-21'}, 'Due tomorrow'],
    [{dueDate: '2027-03-20'}, 'Due today'],
    [{dueDate: '2027-03-20', deadlineType: 'appointment'}, 'Appointment today'],
    [{dueDate: '2027-03-19'}, 'Date has passed'],
    [{dueDate: '2027-03-19', isCalculated: true}, 'May have passed'],
    [{dueDate: '2027-03-19', state: 'dismissed'}, 'Done'],
    [{dueDate: null}, 'No date yet'],
  ])('describes %j as "%s"', (deadline, expected) => {
    expect(describeTimeLeft({state: 'detected', ...deadline}, NOW, t)).toBe(
      expected,
    );
  });
});

describe('describeCalculationSteps', () => {
  function describeRule(rule) {
    const facts = buildFacts({deadlines: [{...RECEIPT_RULE, ...rule}]});
    return describeCalculationSteps(facts.primaryDeadline, t, formatters);
  }

  it('names every step of a tax notice', () => {
    expect(
      describeRule({
        calculationBasis: 'tax_notice',
        periodCount: 2,
        periodUnit: 'months',
      }),
    ).toEqual([
      'Posted: 2 March 2027',
      'Counts as received: 6 March 2027',
      'Counts as received on the next working day: 8 March 2027',
      '2 months later: 8 May 2027',
      'Next working day: 10 May 2027',
    ]);
  });

  it('words a negative period with "before"', () => {
    expect(
      describeRule({calculationBasis: 'start_date', periodCount: -1}),
    ).toEqual([
      'Counted from: 2 March 2027',
      '1 week before: 23 February 2027',
    ]);
  });
});

describe('describeAmountHeading', () => {
  it.each([
    [{paymentMethod: 'transfer'}, 'You pay'],
    [{paymentMethod: 'direct_debit'}, 'Taken from your account'],
    [{paymentMethod: 'on_site'}, 'You pay in person'],
    [{paymentMethod: 'paid'}, 'Already paid'],
    [{paymentMethod: 'not_stated'}, 'Amount'],
    [{amount: {...AMOUNT, value: -110}}, 'You get back'],
    [{warnings: ['It threatens you.']}, 'The sender asks for'],
  ])('describes %j as "%s"', (details, expected) => {
    expect(describeAmountHeading(buildFacts(details), t)).toBe(expected);
  });
});

it('omits the IBAN of a paid invoice', () => {
  expect(
    describePaymentDetails(buildFacts({paymentMethod: 'paid'}), t),
  ).toMatchObject([{type: 'reference'}]);
});

it('does not mark a printed but invalid IBAN as verified', () => {
  const iban = 'DE88370400440532013000';
  const facts = buildDocumentFacts(buildInvoice({iban}, `IBAN ${iban}`));

  const [{verification}] = describePaymentDetails(facts, t);

  expect(verification.status).toBe('unverified');
});

it('names the year of a reminder in another year', () => {
  expect(
    describeNotificationTime(new Date('2028-01-17T09:00'), NOW, t, formatters),
  ).toBe('17 January 2028 at 09:00');
});
