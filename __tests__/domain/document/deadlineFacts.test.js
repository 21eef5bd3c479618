import {computeReceiptDateChanges} from '../../../includes/domain/deadlines/receiptDate';
import {selectPrimaryDeadline} from '../../../includes/domain/document/deadlineFacts';
import {buildDocumentFacts} from '../../../includes/domain/document/documentFacts';
import {buildInvoice, PRINTED_RULE, RECEIPT_RULE} from './fixtures';

function getDeadlineFacts(analysis, changes = {}) {
  const deadlines = [{...analysis.deadlines[0], ...changes}];
  return buildDocumentFacts({...analysis, deadlines}).deadlines[0];
}

describe('deadline facts', () => {
  it('verifies a printed due date', () => {
    expect(getDeadlineFacts(buildInvoice()).verification).toEqual({
      status: 'verified',
      excerpt: 'Bitte zahlen Sie 110,00 € bis zum 31.03.2027.',
    });
  });

  it('verifies a due date by its quote when dateQuote is blank', () => {
    const analysis = buildInvoice({
      deadlines: [{...PRINTED_RULE, dateQuote: ''}],
    });
    expect(getDeadlineFacts(analysis).verification.status).toBe('verified');
  });

  it('does not verify a date whose time is not printed', () => {
    const analysis = buildInvoice({
      deadlines: [{...PRINTED_RULE, time: '09:30'}],
    });
    expect(getDeadlineFacts(analysis).verification.status).toBe('unverified');
  });

  it.each([
    {quote: 'bis zum 02.03.2027'},
    {
      quote: 'zwei Wochen vor dem 31.03.2027',
      periodCount: -2,
      periodUnit: 'weeks',
    },
  ])('asks to compare a due date of 31 March quoted as "$quote"', changes => {
    const analysis = buildInvoice({deadlines: [{...PRINTED_RULE, ...changes}]});
    expect(getDeadlineFacts(analysis).needsComparison).toBe(true);
  });

  it('verifies the inputs of a calculated date, but never the date', () => {
    expect(
      getDeadlineFacts(buildInvoice({deadlines: [RECEIPT_RULE]})),
    ).toMatchObject({
      dueDate: '2027-03-16',
      isCalculated: true,
      verification: {status: 'unverified'},
      areInputsVerified: true,
      needsComparison: false,
    });
  });

  it('asks for a comparison when the period is misread', () => {
    const analysis = buildInvoice({
      deadlines: [{...RECEIPT_RULE, periodCount: 3}],
    });
    expect(getDeadlineFacts(analysis)).toMatchObject({
      areInputsVerified: false,
      needsComparison: true,
    });
  });

  it('neither verifies nor questions a date that the user edited', () => {
    expect(
      getDeadlineFacts(buildInvoice(), {isDateEdited: true}),
    ).toMatchObject({
      verification: {status: 'unverified'},
      needsComparison: false,
    });
  });

  it('names both readings of an ambiguous date and leaves it unverified', () => {
    const rule = {
      ...PRINTED_RULE,
      dateQuote: '07/08/2026',
      referenceDate: '2026-08-07',
    };
    const analysis = buildInvoice(
      {documentLanguage: 'en', issueDate: '2026-05-05', deadlines: [rule]},
      '5 May 2026\nReply by 07/08/2026.',
    );
    expect(getDeadlineFacts(analysis)).toMatchObject({
      dueDate: '2026-07-08',
      ambiguousDates: ['2026-07-08', '2026-08-07'],
      verification: {status: 'unverified'},
    });
  });

  it('recomputes the date from an entered receipt date', () => {
    const analysis = buildInvoice({deadlines: [RECEIPT_RULE]});
    const changes = computeReceiptDateChanges(
      analysis,
      'invoice-0',
      '2027-03-05',
    );
    expect(getDeadlineFacts(analysis, changes)).toMatchObject({
      dueDate: '2027-03-19',
      canEnterReceiptDate: true,
      calculationSteps: [
        {type: 'received', date: '2027-03-05'},
        {type: 'period_end', date: '2027-03-19'},
      ],
    });
  });

  it('has no date for a period after a future event', () => {
    const analysis = buildInvoice({
      deadlines: [{...RECEIPT_RULE, calculationBasis: 'future_event'}],
    });
    expect(getDeadlineFacts(analysis)).toMatchObject({
      dueDate: null,
      isCalculated: false,
      needsComparison: false,
    });
  });
});

describe('selectPrimaryDeadline', () => {
  const dismissed = {dueDate: '2027-03-01', state: 'dismissed'};
  const expired = {dueDate: '2027-03-02', state: 'expired'};
  const earlier = {dueDate: '2027-03-16', state: 'scheduled'};
  const later = {dueDate: '2027-03-31', state: 'detected'};
  const undated = {dueDate: null, state: 'detected'};

  it('selects the earliest open deadline', () => {
    expect(
      selectPrimaryDeadline([undated, later, expired, earlier, dismissed]),
    ).toBe(earlier);
  });

  it('prefers an expired deadline to a dismissed one', () => {
    expect(selectPrimaryDeadline([dismissed, expired])).toBe(expired);
  });

  it('returns null without deadlines', () => {
    expect(selectPrimaryDeadline([])).toBeNull();
  });
});
