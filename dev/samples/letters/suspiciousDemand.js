import wordingByLanguage from '../wording/suspiciousDemand.json';
import {createLetterSample} from './createLetterSample';
import {
  buildDate,
  buildEuroAmount,
  buildPaymentDeadline,
} from './printedValues';

function buildFacts(today) {
  return {
    docType: 'payment_reminder',
    sender: 'Rapidex Forderungsbüro',
    issueDate: buildDate(today, {days: -1}),
    amount: buildEuroAmount(489.5),
    otherAmounts: {claim: buildEuroAmount(298), fees: buildEuroAmount(191.5)},
    paymentMethod: 'transfer',
    // The checksum is invalid on purpose.
    iban: 'LT45 9876 5432 7788 2345',
    reference: 'RX 99274',
    deadlines: {payment: buildPaymentDeadline(today, {days: 2})},
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, otherAmounts, deadlines, iban, reference}) {
  return {
    color: '#b3140f',
    senderAddress: 'Postfach 999, Europa',
    referenceLabel: 'Aktenzeichen',
    subject: 'LETZTE WARNUNG VOR PFÄNDUNG',
    openingLines: [
      'Sie haben sich telefonisch bei einem Gewinnspiel angemeldet',
      'und nicht bezahlt. Unser Mandant fordert sofort:',
    ],
    rows: [
      ['Hauptforderung', otherAmounts.claim.quote],
      ['Bearbeitungskosten', otherAmounts.fees.quote],
      ['Gesamtforderung', amount.quote],
    ],
    closingLines: [
      `Zahlen Sie ${deadlines.payment.quote}! Sonst folgt ohne weitere`,
      'Nachricht die Pfändung von Konto und Lohn.',
      'Sprechen Sie nicht mit Ihrer Bank über diesen Vorgang.',
    ],
    footerLines: [`IBAN: ${iban}`, `Verwendungszweck: ${reference}`],
  };
}

export const suspiciousDemand = createLetterSample({
  id: 'suspicious-demand',
  label: 'Suspicious demand',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
