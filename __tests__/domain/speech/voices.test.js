import {rankVoices, selectVoice} from '../../../includes/domain/speech/voices';

function buildVoice(locale, overrides) {
  return {id: locale, locale, quality: 300, isOffline: true, ...overrides};
}

function rankVoiceIds(voices, locale) {
  return rankVoices(voices, locale).map(({id}) => id);
}

describe('rankVoices', () => {
  it('excludes a voice that is not offline', () => {
    expect(
      rankVoiceIds([buildVoice('de-DE', {isOffline: false})], 'de'),
    ).toEqual([]);
  });

  it('excludes the voices of other languages', () => {
    expect(rankVoiceIds([buildVoice('ar-001')], 'fa')).toEqual([]);
  });

  it('prefers the higher quality within a region', () => {
    const voices = [
      buildVoice('de-DE'),
      buildVoice('de-DE', {id: 'enhanced', quality: 500}),
    ];

    expect(rankVoiceIds(voices, 'de')).toEqual(['enhanced', 'de-DE']);
  });

  it('prefers the region of the locale', () => {
    const voices = [buildVoice('pt-BR', {quality: 500}), buildVoice('pt-PT')];

    expect(rankVoiceIds(voices, 'pt-PT')).toEqual(['pt-PT', 'pt-BR']);
  });

  it('prefers the default region when no voice has the region of the locale', () => {
    expect(
      rankVoiceIds([buildVoice('fr-CA'), buildVoice('fr-FR')], 'fr-DE'),
    ).toEqual(['fr-FR', 'fr-CA']);
  });

  it.each(['zh-HK', 'zh-Hant-HK', 'zh_MO', 'yue-HK', 'zh-yue', 'zho-HKG'])(
    'excludes the Cantonese voice %s from Chinese',
    locale => {
      expect(rankVoiceIds([buildVoice(locale)], 'zh')).toEqual([]);
    },
  );

  it.each([
    ['cmn-CN', 'zh'],
    ['cmn-Hans-CN', 'zh'],
    ['zh-TW', 'zh'],
    ['deu-DEU', 'de'],
    ['pes-IR', 'fa'],
    ['uk_UA', 'uk'],
  ])('accepts the voice %s for %s', (locale, language) => {
    expect(rankVoiceIds([buildVoice(locale)], language)).toEqual([locale]);
  });
});

describe('selectVoice', () => {
  const voices = [buildVoice('de-DE'), buildVoice('de-AT')];

  it('returns the chosen voice', () => {
    expect(selectVoice(voices, 'de-AT').id).toBe('de-AT');
  });

  it('returns the best voice when the chosen one has another language', () => {
    expect(selectVoice(voices, 'en-GB').id).toBe('de-DE');
  });

  it('returns null without voices', () => {
    expect(selectVoice([], 'de-DE')).toBeNull();
  });
});
