import {wordingByLanguage} from '../wording/paymentReminder';
import {createLetterSample} from './createLetterSample';
import {
  buildDate,
  buildEuroAmount,
  buildPaymentDeadline,
} from './printedValues';

function buildFacts(today) {
  return {
    docType: 'payment_reminder',
    sender: 'Stadtwerke Musterstadt',
    issueDate: buildDate(today, {days: -2}),
    amount: buildEuroAmount(148.2),
    otherAmounts: {bill: buildEuroAmount(143.2), fee: buildEuroAmount(5)},
    paymentMethod: 'transfer',
    iban: 'DE89 3704 0044 0532 0130 00',
    reference: 'KD 4471 0926',
    deadlines: {payment: buildPaymentDeadline(today, {days: 10})},
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, otherAmounts, deadlines, iban, reference}) {
  return {
    color: '#0f5a78',
    senderAddress: 'Am Wasserturm 4, 12345 Musterstadt',
    referenceLabel: 'Kundennummer',
    subject: 'Mahnung',
    openingLines: [
      'für unsere Stromrechnung Nr. 2026-1187 haben wir bisher',
      'keine Zahlung erhalten. Folgender Betrag ist offen:',
    ],
    rows: [
      ['Stromrechnung', otherAmounts.bill.quote],
      ['Mahngebühr', otherAmounts.fee.quote],
      ['Zu zahlender Betrag', amount.quote],
    ],
    closingLines: [
      `Bitte überweisen Sie den Betrag ${deadlines.payment.quote}.`,
      'Danach geben wir die Forderung an ein Inkasso weiter.',
      'Dadurch entstehen Ihnen weitere Kosten. Falls Sie bereits',
      'gezahlt haben, ist dieses Schreiben gegenstandslos.',
    ],
    footerLines: [`IBAN: ${iban}`, `Verwendungszweck: ${reference}`],
  };
}

export const paymentReminder = createLetterSample({
  id: 'payment-reminder',
  label: 'Payment reminder',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
