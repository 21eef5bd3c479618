import wordingByLanguage from '../wording/directDebit.json';
import {createLetterSample} from './createLetterSample';
import {buildDate, buildDeadline, buildEuroAmount} from './printedValues';

function buildFacts(today) {
  const debitDate = buildDate(today, {days: 8});
  return {
    docType: 'invoice',
    sender: 'Funkwelle Mobil',
    issueDate: buildDate(today, {days: -2}),
    amount: buildEuroAmount(39.98),
    otherAmounts: {plan: buildEuroAmount(34.99), data: buildEuroAmount(4.99)},
    paymentMethod: 'direct_debit',
    iban: 'DE55 1234 5678 5392 8465 28',
    reference: 'FW 7730 5526',
    deadlines: {
      debit: buildDeadline({
        deadlineType: 'payment',
        date: debitDate,
        quote: `am ${debitDate.quote}`,
      }),
    },
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, otherAmounts, deadlines, iban}) {
  return {
    color: '#5b2d9e',
    senderAddress: 'Sendeallee 28, 12345 Musterstadt',
    referenceLabel: 'Kundennummer',
    subject: 'Ihre Mobilfunkrechnung',
    openingLines: [
      'für den vergangenen Monat berechnen wir Ihnen die',
      'folgenden Leistungen einschließlich Umsatzsteuer:',
    ],
    rows: [
      ['Grundgebühr', otherAmounts.plan.quote],
      ['Zusätzliches Datenvolumen', otherAmounts.data.quote],
      ['Rechnungsbetrag', amount.quote],
    ],
    closingLines: [
      `Wir buchen den Betrag ${deadlines.debit.quote} per Lastschrift`,
      'von Ihrem Konto ab. Bitte überweisen Sie nicht.',
    ],
    footerLines: ['Unsere Bankverbindung', `IBAN: ${iban}`],
  };
}

export const directDebit = createLetterSample({
  id: 'direct-debit',
  label: 'Direct debit invoice',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
