import {buildSampleOutputs} from './support';

function buildSpeechText(sampleId, overrides) {
  return buildSampleOutputs(sampleId, overrides).speechText;
}

it('skips the links and their heading', () => {
  expect(buildSpeechText('wine')).not.toMatch(/https|Vivino|Links/);
});

it.each([
  ['Pay at https://example.org/pay?id=1.', 'Pay at web address.'],
  ['See www.bürger.example, then wait.', 'See web address, then wait.'],
  [
    '请访问www.example.org并在10天内付款。',
    '请访问web address并在10天内付款。',
  ],
])('replaces the URL in "%s"', (summary, expected) => {
  expect(buildSpeechText('invoice', {reply: {summary}})).toContain(expected);
});

it.each([
  ['reply', 'payment-reminder', 'Sehr geehrte'],
  ['deadline quote', 'notice', 'innerhalb eines Monats'],
  ['dosing quote', 'medicine', 'Erwachsene'],
])('skips the German %s of an English result', (_, sampleId, germanText) => {
  expect(buildSpeechText(sampleId)).not.toContain(germanText);
});

it.each([
  ['reply', 'payment-reminder', 'Sehr geehrte'],
  ['deadline quote', 'notice', 'innerhalb eines Monats'],
  ['dosing quote', 'medicine', 'Erwachsene'],
])('reads the German %s of a German result', (_, sampleId, germanText) => {
  expect(buildSpeechText(sampleId, {language: 'de'})).toContain(germanText);
});

it('reads the translation of a foreign reply', () => {
  expect(buildSpeechText('payment-reminder')).toContain('Dear Sir or Madam');
});

it('spells an IBAN', () => {
  expect(buildSpeechText('payment-reminder')).toContain(
    'D E 8 9, 3 7 0 4, 0 0 4 4, 0 5 3 2, 0 1 3 0, 0 0',
  );
});

it('ends a heading with a period', () => {
  expect(buildSpeechText('payment-reminder')).toContain('\nWhat to do.\n');
});

it('ends a line after a digit with a semicolon', () => {
  expect(buildSpeechText('payment-reminder')).toContain('€148.20;\n');
});

it('reads the never-eat warning directly after the title', () => {
  expect(buildSpeechText('nature').split('\n')[1]).toBe(
    'Never eat this based on a photo.',
  );
});
