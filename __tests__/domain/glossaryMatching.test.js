import {
  listUsableTerms,
  splitTextByTerms,
} from '../../includes/domain/glossaryMatching';

/** Returns `text` with each highlighted segment in angle brackets. */
function markTerms(text, terms) {
  const glossaryTerms = terms.map(term => ({term, definition: 'Definition'}));
  return splitTextByTerms(text, glossaryTerms)
    .map(segment => (segment.glossaryTerm ? `<${segment.text}>` : segment.text))
    .join('');
}

it.each([
  ['every occurrence in any case', ['Mahnung'], '<MAHNUNG>: a <mahnung>.'],
  ['Cyrillic in any case', ['пеня'], '<Пеня> растёт'],
  ['Turkish dotted and dotless i', ['itiraz', 'ılık'], 'İİ <İTİRAZ> <ILIK>'],
  [
    'the longer of two nested terms',
    ['fee', 'late fee'],
    'a <late fee>, a <fee>',
  ],
  [
    'the longer of two overlapping terms',
    ['tax return', 'return deadline'],
    'tax <return deadline>',
  ],
  [
    'regular expression characters literally',
    ['§ 286 (1)', 'C++', 'a.c'],
    '<§ 286 (1)>, <C++>, abc',
  ],
  ['Chinese without spaces', ['光合作用'], '植物通过<光合作用>制造糖'],
  ['a Latin term inside Chinese', ['Mahnung'], '这是<Mahnung>信'],
  ['a Latin term attached to Arabic letters', ['Inkasso'], 'الرسوم و<Inkasso>'],
  ['an Arabic term with its attached prefix', ['غرامة'], 'الرسوم <والغرامة>'],
  ['a plural', ['NSAID', 'Mahnung'], '<NSAIDs> and <Mahnungen>'],
  ['no part of a longer word', ['VAT', 'Steuer'], 'private Steuerberater'],
  ['no short term with a suffix', ['Rat'], 'Raten'],
  ['no part of a Hindi word', ['कर'], 'करें <कर>'],
  ['nothing for a blank or absent term', ['', ' ', 'Inkasso'], 'Pay now.'],
])('highlights %s', (_, terms, expected) => {
  expect(markTerms(expected.replace(/[<>]/g, ''), terms)).toBe(expected);
});

it('attaches the definition to its segment', () => {
  const glossaryTerm = {term: 'vat', definition: 'A tax'};

  expect(splitTextByTerms('VAT due', [glossaryTerm])).toEqual([
    {text: 'VAT', glossaryTerm},
    {text: ' due', glossaryTerm: null},
  ]);
});

describe('listUsableTerms', () => {
  it('keeps the first of two terms that differ in case or outer spaces', () => {
    expect(
      listUsableTerms([
        {term: ' IBAN ', definition: 'First'},
        {term: 'iban', definition: 'Second'},
      ]),
    ).toEqual([{term: 'IBAN', definition: 'First'}]);
  });

  it('drops a term without a definition', () => {
    expect(listUsableTerms([{term: 'IBAN', definition: ' '}])).toEqual([]);
  });
});
