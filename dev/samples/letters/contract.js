import wordingByLanguage from '../wording/contract.json';
import {createLetterSample} from './createLetterSample';
import {buildDate, buildDeadline, buildEuroAmount} from './printedValues';

function buildFacts(today) {
  const endDate = buildDate(today, {months: 12});
  return {
    docType: 'contract',
    sender: 'Sportstudio Nordlicht',
    issueDate: buildDate(today, {days: -1}),
    amount: buildEuroAmount(29.9),
    paymentMethod: 'direct_debit',
    reference: 'M 48526',
    deadlines: {
      cancellation: buildDeadline({
        deadlineType: 'other',
        calculationBasis: 'start_date',
        date: endDate,
        quote: 'einen Monat vor Ende der Mindestlaufzeit',
        periodCount: -1,
        periodUnit: 'months',
      }),
      cardReturn: buildDeadline({
        deadlineType: 'other',
        calculationBasis: 'future_event',
        date: null,
        quote: 'zwei Wochen nach Ende der Mitgliedschaft',
        periodCount: 2,
        periodUnit: 'weeks',
      }),
    },
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, deadlines}) {
  return {
    color: '#0b6670',
    senderAddress: 'Hafenstraße 46, 12345 Musterstadt',
    referenceLabel: 'Mitgliedsnummer',
    subject: 'Ihr Mitgliedsvertrag',
    openingLines: [
      'willkommen im Studio. Für Ihren Vertrag gilt:',
      `Die Mindestlaufzeit endet am ${deadlines.cancellation.dateQuote}.`,
      'Den Beitrag ziehen wir monatlich per Lastschrift ein.',
    ],
    rows: [['Monatsbeitrag', amount.quote]],
    closingLines: [
      'Der Vertrag läuft weiter, wenn Ihre Kündigung nicht spätestens',
      `${deadlines.cancellation.quote} eingeht.`,
      'Bitte geben Sie Ihre Mitgliedskarte spätestens',
      `${deadlines.cardReturn.quote} zurück.`,
    ],
    footerLines: [
      'Es gilt unsere Hausordnung.',
      'Bitte bewahren Sie diesen Vertrag auf.',
    ],
  };
}

export const contract = createLetterSample({
  id: 'contract',
  label: 'Gym contract',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
