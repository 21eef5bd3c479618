import {createCollator} from '../../../includes/domain/glossary/glossaryTerms';
import {getSectionLetter} from '../../../includes/domain/glossary/sectionLetter';
import {createSearchIndex} from '../../../includes/domain/history/searchIndex';
import {collectGlossary} from '../../../includes/stores/collectGlossary';

function buildRecord(id, terms, language = 'en') {
  const glossaryTerms = terms.map(term => ({term, definition: 'Definition'}));
  return {id, language, bodyJson: JSON.stringify({glossaryTerms})};
}

function collectTerms(analyses, language = 'en') {
  return collectGlossary(analyses, {
    searchIndex: createSearchIndex(),
    collator: createCollator(language),
  });
}

it('lists a term once, from its oldest analysis', async () => {
  expect(
    await collectTerms([
      buildRecord('newer', [' BUSSGELD']),
      buildRecord('older', ['Bußgeld']),
    ]),
  ).toMatchObject([{term: 'Bußgeld', firstAnalysisId: 'older'}]);
});

it('lists a term once for each language', async () => {
  expect(
    await collectTerms([
      buildRecord('newer', ['Mahnung'], 'ar'),
      buildRecord('older', ['Mahnung']),
    ]),
  ).toMatchObject([{language: 'en'}, {language: 'ar'}]);
});

it('keeps terms that differ in a diacritic', async () => {
  expect(
    await collectTerms([buildRecord('a', ['Forderung', 'Förderung'])]),
  ).toHaveLength(2);
});

it('skips a blank term', async () => {
  expect(await collectTerms([buildRecord('a', [' '])])).toEqual([]);
});

it.each([
  ['de', ['Änderung', 'Anlage', 'brutto', '„Mahnung“', 'Zins']],
  ['tr', ['ceza', 'çarşı', 'ısı', 'icra']],
  ['pl', ['lokal', 'ława', 'mandat']],
])('sorts by the alphabet of %s', async (language, expectedTerms) => {
  const terms = await collectTerms(
    [buildRecord('a', expectedTerms.toReversed())],
    language,
  );

  expect(terms.map(({term}) => term)).toEqual(expectedTerms);
});

it.each([
  ['Änderung', 'de', 'A'],
  ['çarşı', 'tr', 'Ç'],
  ['icra', 'tr', 'İ'],
  ['İcra', 'tr', 'İ'],
  ['їжа', 'uk', 'Ї'],
  ['发票', 'zh', '字'],
  ['13. Gehalt', 'de', '#'],
])('puts %s in %s under %s', (term, language, expectedLetter) => {
  expect(
    getSectionLetter(term, {language, collator: createCollator(language)}),
  ).toBe(expectedLetter);
});
