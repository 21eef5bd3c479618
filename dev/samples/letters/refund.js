import wordingByLanguage from '../wording/refund.json';
import {createLetterSample} from './createLetterSample';
import {buildDate, buildEuroAmount} from './printedValues';

function buildFacts(today) {
  return {
    docType: 'invoice',
    sender: 'Hausverwaltung Lindenhof',
    issueDate: buildDate(today, {days: -3}),
    amount: buildEuroAmount(-127.35),
    otherAmounts: {
      advancePayments: buildEuroAmount(960),
      costs: buildEuroAmount(832.65),
    },
    paymentMethod: 'refund',
    reference: 'WE 2735',
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, otherAmounts}) {
  return {
    color: '#4a6418',
    senderAddress: 'Lindenweg 2, 12345 Musterstadt',
    referenceLabel: 'Mieternummer',
    subject: 'Nebenkostenabrechnung',
    openingLines: [
      'wir haben die Nebenkosten Ihrer Wohnung für das vergangene',
      'Jahr abgerechnet. Es ergibt sich ein Guthaben:',
    ],
    rows: [
      ['Ihre Vorauszahlungen', otherAmounts.advancePayments.quote],
      ['Ihr Anteil an den Kosten', otherAmounts.costs.quote],
      ['Ihr Guthaben', amount.quote],
    ],
    closingLines: [
      'Wir überweisen das Guthaben auf Ihr bekanntes Konto.',
      'Ihr monatlicher Abschlag bleibt unverändert.',
    ],
    footerLines: [
      'Die Belege können Sie nach Absprache in unserem',
      'Büro einsehen.',
    ],
  };
}

export const refund = createLetterSample({
  id: 'refund',
  label: 'Refund statement',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
