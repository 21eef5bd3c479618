import {buildAnalysisRecord} from '../../../includes/domain/analysisRecord';

const PAGE_TEXT = `Rechnung RE-4821 vom 02.03.2027
Bitte zahlen Sie 110,00 € bis zum 31.03.2027.
Einwände binnen zwei Wochen nach Zugang.
IBAN DE89 3704 0044 0532 0130 00`;

export const AMOUNT = {
  label: 'Total',
  quote: '110,00 €',
  value: 110,
  currency: 'EUR',
};

export const PRINTED_RULE = {
  label: 'Pay',
  deadlineType: 'payment',
  quote: 'bis zum 31.03.2027',
  dateQuote: '31.03.2027',
  calculationBasis: 'due_date',
  referenceDate: '2027-03-31',
  time: null,
  periodCount: 0,
  periodUnit: 'days',
};

export const RECEIPT_RULE = {
  label: 'Object',
  deadlineType: 'objection',
  quote: 'binnen zwei Wochen nach Zugang',
  dateQuote: '02.03.2027',
  calculationBasis: 'receipt_date',
  referenceDate: '2027-03-02',
  time: null,
  periodCount: 2,
  periodUnit: 'weeks',
};

const DETAILS = {
  category: 'document',
  docType: 'invoice',
  sender: 'Stadtwerke',
  documentLanguage: 'de',
  country: 'DE',
  region: null,
  issueDate: '2027-03-02',
  printedPageCount: null,
  amount: AMOUNT,
  otherAmounts: [],
  paymentMethod: 'transfer',
  iban: 'DE89370400440532013000',
  reference: 'RE-4821',
  deadlines: [PRINTED_RULE],
  actionSteps: [],
  keyPoints: [],
  warnings: [],
  suggestedReply: null,
};

export function buildInvoice(detailOverrides = {}, text = PAGE_TEXT) {
  return buildAnalysisRecord({
    id: 'invoice',
    now: new Date('2027-03-05T10:00:00Z'),
    input: {
      pages: [{text}],
      sourceType: 'camera',
      pdfPath: null,
      pageCount: 1,
      isTextTruncated: false,
    },
    reply: {
      title: 'Invoice',
      summary: 'An invoice.',
      details: {...DETAILS, ...detailOverrides},
    },
    language: 'en',
    leadDays: 3,
  });
}
