import wordingByLanguage from '../wording/invoice.json';
import {createLetterSample} from './createLetterSample';
import {
  buildDate,
  buildEuroAmount,
  buildPaymentDeadline,
} from './printedValues';

function buildFacts(today) {
  return {
    docType: 'invoice',
    sender: 'Radwerk Sonnenfeld',
    issueDate: buildDate(today, {days: -1}),
    amount: buildEuroAmount(86.4),
    otherAmounts: {
      labor: buildEuroAmount(48),
      parts: buildEuroAmount(24.61),
      tax: buildEuroAmount(13.79),
    },
    paymentMethod: 'transfer',
    iban: 'DE81 1234 5678 0048 2736 15',
    reference: 'RE 58203',
    deadlines: {payment: buildPaymentDeadline(today, {days: 14})},
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, otherAmounts, deadlines, iban, reference}) {
  return {
    color: '#a8430f',
    senderAddress: 'Speichengasse 7, 12345 Musterstadt',
    referenceLabel: 'Rechnungsnummer',
    subject: 'Rechnung',
    openingLines: [
      'vielen Dank für Ihren Auftrag. Für die Reparatur Ihres',
      'Fahrrads berechnen wir:',
    ],
    rows: [
      ['Inspektion und Montage', otherAmounts.labor.quote],
      ['Bremsbeläge und Kette', otherAmounts.parts.quote],
      ['Umsatzsteuer 19 %', otherAmounts.tax.quote],
      ['Rechnungsbetrag', amount.quote],
    ],
    closingLines: [
      `Bitte überweisen Sie den Betrag ${deadlines.payment.quote}`,
      'ohne Abzug auf das unten genannte Konto.',
    ],
    footerLines: [`IBAN: ${iban}`, `Verwendungszweck: ${reference}`],
  };
}

export const invoice = createLetterSample({
  id: 'invoice',
  label: 'Invoice',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
