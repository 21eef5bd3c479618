import fc from 'fast-check';
import {
  listBidiControls,
  removeBidiControls,
  segmentBidiText,
} from '../../includes/domain/bidi';

function listIsolatedRuns(text) {
  return segmentBidiText(text)
    .filter(segment => segment.isIsolated)
    .map(segment => segment.text);
}

describe('segmentBidiText', () => {
  it.each([
    '030 5555 1234',
    '+49 (0)30 5555-1234',
    '(030) 5555 1234',
    '۰۳۰ ۵۵۵۵ ۱۲۳۴',
    '123/456-789',
    '12 / 345',
    'DE89 3704 0044 0532 0130 00',
    '4471-KD 0926',
    'DE89 **** **** 0130 00',
    'AB|12;34',
    'Nr. 2026-1187',
    '§ 240 Abs. 1',
    '1.471,20 €',
    '148.20\u00A0€',
    '-148.20 €',
    '€148.20',
    '400 mg',
    '2027-01-20',
    '20. Januar 2027',
    'info@example.org',
    'https://example.org/a?b=1',
  ])('isolates %s as one run', run => {
    expect(listIsolatedRuns(`اكتب ${run}. ثم انتظر`)).toEqual([run]);
  });

  it('does not isolate the single numbers of a date', () => {
    expect(listIsolatedRuns('20 يناير 2027، 09:41')).toEqual([]);
  });

  it('separates the items of a list', () => {
    expect(listIsolatedRuns('ادفع 10 €, 20 €، 30 €')).toEqual([
      '10 €',
      '20 €',
      '30 €',
    ]);
  });

  it('separates a sender from the date that follows it', () => {
    expect(listIsolatedRuns('Stadtwerke Bonn · 20 يناير')).toEqual([
      'Stadtwerke Bonn',
    ]);
  });

  it('leaves an unpaired parenthesis outside the run', () => {
    expect(listIsolatedRuns('مكتب Inkasso (KD 12 هنا)')).toEqual([
      'Inkasso',
      'KD 12',
    ]);
  });

  it('drops a directional override that would reverse a number', () => {
    expect(segmentBidiText('\u202E12 34')).toEqual([
      {text: '12 34', isIsolated: true},
    ]);
  });

  it('keeps every visible character in order', () => {
    const unit = fc.constantFrom(...'اب ab12۳€()+-.,\n\u200F\u2066😀');
    fc.assert(
      fc.property(fc.string({unit, maxLength: 60}), text => {
        const segments = segmentBidiText(text);
        expect(segments.map(segment => segment.text).join('')).toBe(
          removeBidiControls(text),
        );
      }),
    );
  });
});

describe('listBidiControls', () => {
  it('marks each right-to-left paragraph that starts with a Latin word', () => {
    expect(listBidiControls('نعم\nDHL هنا', 'rtl')).toEqual([
      {index: 4, character: '\u200F'},
      {index: 4, character: '\u2066'},
      {index: 7, character: '\u2069'},
    ]);
  });

  it('marks a left-to-right paragraph that starts with an Arabic word', () => {
    expect(listBidiControls('نعم means yes', 'ltr')).toEqual([
      {index: 0, character: '\u200E'},
    ]);
  });

  it.each([
    ['Call 030 5555 1234', 'ltr'],
    ['3 أيام', 'rtl'],
    ['Klarvo', 'rtl'],
    ['14', 'rtl'],
  ])('adds nothing to %s in %s text', (text, direction) => {
    expect(listBidiControls(text, direction)).toEqual([]);
  });
});
