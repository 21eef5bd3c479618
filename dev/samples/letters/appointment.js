import wordingByLanguage from '../wording/appointment.json';
import {createLetterSample} from './createLetterSample';
import {buildDate, buildDeadline, buildEuroAmount} from './printedValues';

function buildFacts(today) {
  const date = buildDate(today, {days: 16});
  const time = '09:30';
  return {
    docType: 'letter',
    sender: 'Ausländeramt Musterstadt',
    issueDate: buildDate(today, {days: -4}),
    amount: buildEuroAmount(93),
    paymentMethod: 'on_site',
    reference: 'AT 2846 7735',
    deadlines: {
      appointment: buildDeadline({
        deadlineType: 'appointment',
        date,
        time,
        quote: `am ${date.quote} um ${time} Uhr`,
      }),
    },
    replyFlags: {isOptional: true, isObjection: false},
  };
}

function buildLetter({amount, deadlines}) {
  return {
    color: '#1d6b4a',
    senderAddress: 'Rathausplatz 5, 12345 Musterstadt',
    referenceLabel: 'Aktenzeichen',
    subject: 'Einladung zum Termin',
    openingLines: [
      'Sie möchten Ihren Aufenthaltstitel verlängern. Bitte kommen',
      `Sie ${deadlines.appointment.quote} in Raum 214.`,
      'Bringen Sie Ihren Pass, Ihren Mietvertrag und einen',
      'Einkommensnachweis mit.',
    ],
    rows: [['Gebühr für die Verlängerung', amount.quote]],
    closingLines: [
      'Die Gebühr zahlen Sie vor Ort, bar oder mit Karte.',
      'Wenn Sie verhindert sind, teilen Sie uns dies bitte vor',
      'dem Termin mit.',
    ],
    footerLines: [
      'Der Eingang befindet sich im Innenhof.',
      'Ein Aufzug ist vorhanden.',
    ],
  };
}

export const appointment = createLetterSample({
  id: 'appointment',
  label: 'Appointment letter',
  wordingByLanguage,
  buildFacts,
  buildLetter,
});
