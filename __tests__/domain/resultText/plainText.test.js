import {LANGUAGES} from '@klarvo/contract';
import {SAMPLES} from '../../../dev/samples';
import {buildInvoice, PRINTED_RULE, RECEIPT_RULE} from '../document/fixtures';
import {buildOutputs, buildSampleOutputs} from './support';

function buildInvoiceWithoutTerms(details) {
  const analysis = buildInvoice(details);
  const reply = {...JSON.parse(analysis.bodyJson), glossaryTerms: []};
  return {...analysis, bodyJson: JSON.stringify(reply)};
}

it('separates sections with a blank line and omits empty ones', () => {
  const analysis = buildInvoiceWithoutTerms({
    actionSteps: ['Check it.', ' ', 'Pay it.'],
    reference: 'RE-9999',
  });

  expect(buildOutputs(analysis).plainText).toBe(`Invoice
Document · Invoice
From: Stadtwerke

An invoice.

You pay: €110.00
Total

Dates and deadlines
Pay: 31 March 2027

What to do
1. Check it.
2. Pay it.

How to pay
Pay by bank transfer.
IBAN: DE89 3704 0044 0532 0130 00
Reference: RE-9999
⚠ Please compare with the page

This does not replace legal advice.
Explained with Klarvo on 5 March 2027.`);
});

it('omits the colon of a blank label', () => {
  const analysis = buildInvoiceWithoutTerms({
    deadlines: [{...PRINTED_RULE, label: ''}],
  });

  expect(buildOutputs(analysis).plainText.split('\n')).toContain(
    '31 March 2027',
  );
});

it('lists the earliest deadline first', () => {
  const analysis = buildInvoiceWithoutTerms({
    deadlines: [PRINTED_RULE, RECEIPT_RULE],
  });

  expect(buildOutputs(analysis).plainText).toMatch(
    /Object: 16 March 2027.*Pay: 31 March 2027/s,
  );
});

it("names the letter's date beside a later date that the user set", () => {
  const analysis = buildInvoiceWithoutTerms();
  Object.assign(analysis.deadlines[0], {
    dueDate: '2027-04-05',
    isDateEdited: true,
  });

  expect(buildOutputs(analysis).plainText).toContain(
    'Pay: 5 April 2027\n⚠ Your date is later than the date from the letter: 31 March 2027.',
  );
});

it('puts each URL on the line after its label', () => {
  expect(buildSampleOutputs('parcel').plainText).toContain(
    'Track with UPS\nhttps://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784\n',
  );
});

it('puts an identifier on its own line in right-to-left text', () => {
  const {plainText} = buildSampleOutputs('payment-reminder', {
    language: 'ar',
    details: {reference: '4471 0926'},
  });

  expect(plainText.split('\n')).toContain('4471 0926');
});

it('puts a date on its own line after an Arabic label that ends in a Latin term', () => {
  const {plainText} = buildSampleOutputs('payment-reminder', {
    language: 'ar',
    details: {deadlines: [{...PRINTED_RULE, label: 'تقديم Widerspruch'}]},
  });

  expect(plainText.split('\n')).toContain('تقديم Widerspruch');
});

it.each(LANGUAGES)('has no bidi controls in %s', language => {
  const {plainText} = buildSampleOutputs('payment-reminder', {
    language,
    reply: {title: '\u202EMahnung'},
  });

  expect(plainText).not.toMatch(/\p{Bidi_Control}/u);
});

it.each(SAMPLES.map(({id}) => id))('has no missing value in %s', sampleId => {
  expect(buildSampleOutputs(sampleId).plainText).not.toMatch(
    /\b(undefined|null|false)\b|{{|\n{3}/,
  );
});
