import wordingByLanguage from '../wording/notice.json';
import {createLetterSample} from './createLetterSample';
import {buildDate, buildDeadline, buildEuroAmount} from './printedValues';

function buildFacts(today) {
  const issueDate = buildDate(today, {days: -6});
  const dueDate = buildDate(today, {days: 42});
  return {
    docType: 'notice',
    sender: 'Jobcenter Musterstadt',
    issueDate,
    amount: buildEuroAmount(215),
    otherAmounts: {
      paid: buildEuroAmount(563),
      entitlement: buildEuroAmount(348),
    },
    paymentMethod: 'transfer',
    iban: 'DE21 1234 5678 7600 9162 43',
    reference: 'BG 35702 4418',
    deadlines: {
      objection: buildDeadline({
        deadlineType: 'objection',
        calculationBasis: 'social_security_notice',
        date: issueDate,
        quote: 'innerhalb eines Monats nach Bekanntgabe',
        periodCount: 1,
        periodUnit: 'months',
      }),
      payment: buildDeadline({
        deadlineType: 'payment',
        date: dueDate,
        quote: `bis zum ${dueDate.quote}`,
      }),
    },
    replyFlags: {isOptional: true, isObjection: true},
  };
}

function buildLetter({amount, otherAmounts, deadlines, iban, reference}) {
  return {
    color: '#9c1c2b',
    senderAddress: 'Rathausplatz 3, 12345 Musterstadt',
    referenceLabel: 'Aktenzeichen',
    subject: 'Erstattungsbescheid',
    openingLines: [
      'wegen Ihres Einkommens haben Sie im letzten Monat zu hohe',
      'Leistungen erhalten. Diese sind zu erstatten.',
    ],
    rows: [
      ['Gezahlte Leistungen', otherAmounts.paid.quote],
      ['Ihr Anspruch', otherAmounts.entitlement.quote],
      ['Zu erstatten', amount.quote],
    ],
    closingLines: [
      `Bitte überweisen Sie den Betrag ${deadlines.payment.quote}.`,
      'Rechtsbehelfsbelehrung: Gegen diesen Bescheid können Sie',
      `${deadlines.objection.quote} schriftlich`,
      'oder zur Niederschrift Widerspruch erheben.',
    ],
    footerLines: [`IBAN: ${iban}`, `Verwendungszweck: ${reference}`],
  };
}

export const notice = createLetterSample({
  id: 'notice',
  label: 'Jobcenter decision',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
