import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {buildMedicineFacts} from '../../includes/domain/medicine/medicineFacts';

function buildFacts({
  productName = 'Ramipril',
  strength = '2,5 mg',
  quote = '1 Tablette täglich',
  text = 'Ramipril 2,5 mg\n1 Tablette täglich',
} = {}) {
  const details = {
    productName,
    activeIngredients: [{name: 'Ramipril', englishName: 'ramipril', strength}],
    printedDosing: {quote, translation: null},
  };
  return buildMedicineFacts(buildSampleAnalysis('medicine', {details, text}));
}

it('returns null for another category', () => {
  expect(buildMedicineFacts(buildSampleAnalysis('wine'))).toBeNull();
});

it('keeps 25 mg, unverified, when the package prints 2,5 mg', () => {
  expect(buildFacts({strength: '25 mg'}).activeIngredients).toMatchObject([
    {strength: '25 mg', verification: {status: 'unverified'}},
  ]);
});

describe('needsComparison', () => {
  it.each([
    [false, 'a printed name and strength', {}],
    [true, 'another strength', {strength: '25 mg'}],
    [true, 'another product name', {productName: 'Enalapril'}],
    [false, 'an ingredient without a strength', {strength: null}],
    [false, 'a blank product name', {productName: ' '}],
    [false, 'a photo without recognized text', {text: ''}],
  ])('is %s for %s', (expected, _, overrides) => {
    expect(buildFacts(overrides).needsComparison).toBe(expected);
  });
});

describe('printedDosing', () => {
  it('holds the words that the package prints', () => {
    expect(buildFacts().printedDosing.quote).toBe('1 Tablette täglich');
  });

  it.each([
    ['a number differs', {quote: '2 Tablette täglich'}],
    ['the quote is part of a printed range', {text: '1/2-1 Tablette täglich'}],
    ['the quote is blank', {quote: ''}],
    ['no text was recognized', {text: ''}],
  ])('is omitted when %s', (_, overrides) => {
    expect(buildFacts(overrides).printedDosing).toBeNull();
  });
});
