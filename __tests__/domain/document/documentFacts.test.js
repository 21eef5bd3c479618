import {buildDocumentFacts} from '../../../includes/domain/document/documentFacts';
import {AMOUNT, buildInvoice} from './fixtures';

const MISREAD_AMOUNT = {...AMOUNT, value: 10, quote: '10,00 €'};

function buildFacts(detailOverrides, text) {
  return buildDocumentFacts(buildInvoice(detailOverrides, text));
}

describe('buildDocumentFacts', () => {
  it('returns null for another category', () => {
    expect(buildFacts({category: 'wine'})).toBeNull();
  });

  it('verifies each amount separately', () => {
    expect(buildFacts({otherAmounts: [MISREAD_AMOUNT]})).toMatchObject({
      amount: {verification: {status: 'verified'}},
      otherAmounts: [{verification: {status: 'unverified'}}],
      needsComparison: false,
    });
  });

  it('keeps a misread amount and asks for a comparison', () => {
    expect(buildFacts({amount: MISREAD_AMOUNT})).toMatchObject({
      amount: {value: 10},
      needsComparison: true,
    });
  });

  it('verifies a refund that the model reports without its printed minus', () => {
    const {amount} = buildFacts({paymentMethod: 'refund'}, 'Saldo -110,00 €');
    expect(amount.verification.status).toBe('verified');
  });

  it('marks no value when there is no recognized text', () => {
    expect(buildFacts({}, '')).toMatchObject({
      isVerificationAvailable: false,
      amount: {verification: {status: 'unavailable'}},
      primaryDeadline: {verification: {status: 'unavailable'}},
      needsComparison: false,
    });
  });
});

describe('payment', () => {
  it('offers the IBAN and reference of a transfer for copying', () => {
    expect(
      buildFacts({iban: 'de89\u00a0370400440532013000'}).payment,
    ).toMatchObject({
      iban: {
        value: 'DE89370400440532013000',
        formatted: 'DE89 3704 0044 0532 0130 00',
        isCopyable: true,
      },
      reference: {value: 'RE-4821', isCopyable: true},
    });
  });

  it.each(['direct_debit', 'on_site', 'refund', 'paid', 'not_stated'])(
    'offers nothing to copy for %s',
    paymentMethod => {
      expect(buildFacts({paymentMethod}).payment).toMatchObject({
        isTransferDue: false,
        iban: {isCopyable: false},
        reference: {isCopyable: false},
      });
    },
  );

  it('treats a negative amount as a refund', () => {
    expect(
      buildFacts({amount: {...AMOUNT, value: -110}}).payment,
    ).toMatchObject({method: 'refund', isTransferDue: false});
  });
});

describe('warnings', () => {
  it.each([
    [{}, []],
    [
      {warnings: ['Foreign account']},
      [{code: 'model_warning', text: 'Foreign account'}],
    ],
    [{iban: 'DE89370400440532013001'}, [{code: 'invalid_iban'}]],
    [
      {printedPageCount: 3},
      [{code: 'missing_pages', pageCount: 1, printedPageCount: 3}],
    ],
  ])('maps %j to %j', (detailOverrides, expected) => {
    expect(buildFacts(detailOverrides).warnings).toEqual(expected);
  });
});

describe('hasUnverifiedReplyValue', () => {
  it('is false when the page prints every quoted value', () => {
    const suggestedReply = {
      text: 'Ihre Rechnung RE-4821 vom 2. März 2027 über 110 €',
    };
    expect(
      buildFacts({suggestedReply, otherAmounts: [MISREAD_AMOUNT]})
        .hasUnverifiedReplyValue,
    ).toBe(false);
  });

  it.each([
    ['Ihre Forderung von 10,00', {amount: MISREAD_AMOUNT}],
    ['Ihre Rechnung RE-4827', {reference: 'RE-4827'}],
    ['Ihre Forderung von 170 €', {}],
    ['Ihr Schreiben vom 07.03.2027', {}],
  ])('is true for "%s"', (text, detailOverrides) => {
    expect(
      buildFacts({...detailOverrides, suggestedReply: {text}})
        .hasUnverifiedReplyValue,
    ).toBe(true);
  });
});
