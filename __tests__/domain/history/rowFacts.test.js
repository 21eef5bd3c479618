import {buildSampleAnalysis} from '../../../dev/sampleAnalyses';
import {createFormatters} from '../../../includes/domain/formatters';
import {buildRowFacts} from '../../../includes/domain/history/rowFacts';
import {createI18n} from '../../../includes/locales';

const CREATION_TIME = new Date('2027-01-10T09:41');

function buildRow(sampleId, overrides, now = CREATION_TIME) {
  return buildRowFacts(
    buildSampleAnalysis(sampleId, {now: CREATION_TIME, ...overrides}),
    {
      now,
      language: 'en',
      translate: createI18n('en').t,
      formatAmount: createFormatters('en-GB').formatAmount,
    },
  );
}

it.each([
  ['payment-reminder', 'Payment reminder · €148.20'],
  ['direct-debit', 'Invoice · €39.98 by direct debit'],
  ['parcel', '1Z999AA10123456784'],
  ['medicine', 'Mild to moderate pain, and fever'],
  ['landmark', 'Cologne, Germany · 1248–1880'],
  ['wine', 'Weingut Falkenlay Riesling · 2022'],
  ['nature', 'Amanita muscaria'],
])('describes the %s sample', (sampleId, subtitle) => {
  expect(buildRow(sampleId)).toMatchObject({subtitle, warnings: []});
});

it('shows a negative amount as a refund', () => {
  const amount = {
    label: 'Credit',
    quote: '86,40 €',
    value: -86.4,
    currency: 'EUR',
  };

  expect(buildRow('invoice', {details: {amount}}).subtitle).toBe(
    'Invoice · You get €86.40 back',
  );
});

it('marks a paid invoice', () => {
  expect(buildRow('invoice', {details: {paymentMethod: 'paid'}}).subtitle).toBe(
    'Invoice · €86.40 already paid',
  );
});

it.each([
  ['invoice', 'Please compare with the page'],
  ['parcel', 'Please compare with the label'],
  ['medicine', 'Please compare with the package'],
])(
  'warns when a value of the %s sample is not in its text',
  (sampleId, warning) => {
    expect(
      buildRow(sampleId, {text: 'Hier steht ein anderer Text'}).warnings,
    ).toEqual([warning]);
  },
);

it('points to the warning of a suspicious demand', () => {
  expect(buildRow('suspicious-demand').warnings).toContain(
    'Read the warning first',
  );
});

it('marks an uncertain identification', () => {
  expect(
    buildRow('nature', {reply: {confidence: 'uncertain'}}).warnings,
  ).toEqual(['Uncertain']);
});

it('expires a deadline by the clock', () => {
  expect(
    buildRow('payment-reminder', {}, new Date('2027-01-21T00:00')).deadline,
  ).toEqual({
    state: 'expired',
    label: 'Date has passed',
  });
});

it('shows the next deadline once the first has expired', () => {
  expect(
    buildRow('notice', {}, new Date('2027-02-15T12:00')).deadline.state,
  ).toBe('detected');
});
