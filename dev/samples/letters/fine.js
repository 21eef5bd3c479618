import wordingByLanguage from '../wording/fine.json';
import {createLetterSample} from './createLetterSample';
import {buildDate, buildDeadline, buildEuroAmount} from './printedValues';

function buildFacts(today) {
  const issueDate = buildDate(today, {days: -3});
  return {
    docType: 'notice',
    sender: 'Bußgeldstelle Musterstadt',
    issueDate,
    amount: buildEuroAmount(98.5),
    otherAmounts: {penalty: buildEuroAmount(70), fees: buildEuroAmount(28.5)},
    paymentMethod: 'transfer',
    iban: 'DE56 1234 5678 2946 5738 28',
    reference: 'VK 6248 3957',
    deadlines: {
      objection: buildDeadline({
        deadlineType: 'objection',
        calculationBasis: 'receipt_date',
        date: issueDate,
        quote: 'innerhalb von zwei Wochen nach Zustellung',
        periodCount: 2,
        periodUnit: 'weeks',
      }),
    },
    replyFlags: {isOptional: true, isObjection: true},
  };
}

function buildLetter({amount, otherAmounts, deadlines, iban, reference}) {
  return {
    color: '#27364d',
    senderAddress: 'Amtsstraße 9, 12345 Musterstadt',
    referenceLabel: 'Aktenzeichen',
    subject: 'Bußgeldbescheid',
    openingLines: [
      'Ihnen wird vorgeworfen, die zulässige Geschwindigkeit',
      'innerorts um 18 km/h überschritten zu haben.',
    ],
    rows: [
      ['Geldbuße', otherAmounts.penalty.quote],
      ['Gebühr und Auslagen', otherAmounts.fees.quote],
      ['Gesamtbetrag', amount.quote],
    ],
    closingLines: [
      `Sie können ${deadlines.objection.quote}`,
      'schriftlich Einspruch einlegen. Ohne Einspruch wird dieser',
      'Bescheid rechtskräftig. Überweisen Sie dann den',
      'Gesamtbetrag auf das unten genannte Konto.',
    ],
    footerLines: [`IBAN: ${iban}`, `Verwendungszweck: ${reference}`],
  };
}

export const fine = createLetterSample({
  id: 'fine',
  label: 'Speeding fine',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
