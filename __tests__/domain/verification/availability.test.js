import {getPageText} from '../../../includes/domain/verification';

function buildAnalysis(details, fields) {
  return {bodyJson: JSON.stringify({details}), ...fields};
}

describe('getPageText', () => {
  it.each([
    ['ru', 'camera', 'ru', 'Cymma 850'],
    ['ru_RU', 'camera', 'en', 'Cymma 850'],
    ['ar', 'shared', 'en', '850 EUR'],
    ['ru', 'pdf', 'en', 'Cymma 850'],
    ['zh', 'camera', 'en', '850'],
    ['de', 'camera', 'en', ''],
  ])(
    'is null for a %s document from %s in app language %s with text "%s"',
    (documentLanguage, sourceType, language, fullText) => {
      const analysis = buildAnalysis(
        {category: 'document', documentLanguage},
        {sourceType, language, fullText},
      );
      expect(getPageText(analysis)).toBeNull();
    },
  );

  it.each([
    ['de', 'camera', 'ar', 'Summe 850'],
    ['ru', 'pdf', 'en', 'Сумма 850'],
    ['zh', 'camera', 'zh', '金额 850'],
  ])(
    'is available for a %s document from %s in app language %s',
    (documentLanguage, sourceType, language, fullText) => {
      const analysis = buildAnalysis(
        {category: 'document', documentLanguage},
        {sourceType, language, fullText},
      );
      expect(getPageText(analysis).originalLines).toEqual([fullText]);
    },
  );

  it('is null for a photo of a medicine with a Cyrillic product name', () => {
    const analysis = buildAnalysis(
      {category: 'medicine', productName: 'Парацетамол'},
      {sourceType: 'camera', language: 'ru', fullText: '500 Mr'},
    );
    expect(getPageText(analysis)).toBeNull();
  });
});
