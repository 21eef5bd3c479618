import {getLanguageCode, getRegionCode} from '../languages';

// Android engines report ISO 639-2 or 639-3 codes for some voices.
const LANGUAGE_BY_THREE_LETTER_CODE = {
  ara: 'ar',
  arb: 'ar',
  cmn: 'zh',
  deu: 'de',
  eng: 'en',
  fas: 'fa',
  fra: 'fr',
  hin: 'hi',
  ita: 'it',
  pes: 'fa',
  pol: 'pl',
  por: 'pt',
  prs: 'fa',
  ron: 'ro',
  rus: 'ru',
  spa: 'es',
  tur: 'tr',
  ukr: 'uk',
  vie: 'vi',
  zho: 'zh',
};

const CANTONESE_LOCALE = /^zho?[-_](?:\w+[-_])?(?:HKG?|MO|MAC|yue)(?![a-z])/i;

const DEFAULT_REGION_BY_LANGUAGE = {
  de: 'DE',
  en: 'GB',
  es: 'ES',
  fr: 'FR',
  pt: 'BR',
  zh: 'CN',
};

function getVoiceLanguage({locale}) {
  if (CANTONESE_LOCALE.test(locale)) {
    return 'yue';
  }
  const code = getLanguageCode(locale);
  return LANGUAGE_BY_THREE_LETTER_CODE[code] ?? code;
}

/** Returns the offline voices of `locale`'s language: by region, then by quality. */
export function rankVoices(voices, locale) {
  const language = getLanguageCode(locale);
  const regionsByPriority = [
    DEFAULT_REGION_BY_LANGUAGE[language],
    getRegionCode(locale),
  ].filter(Boolean);
  const getRegionPriority = voice =>
    regionsByPriority.lastIndexOf(getRegionCode(voice.locale));

  return voices
    .filter(voice => voice.isOffline && getVoiceLanguage(voice) === language)
    .sort(
      (first, second) =>
        getRegionPriority(second) - getRegionPriority(first) ||
        second.quality - first.quality ||
        (first.id < second.id ? -1 : 1),
    );
}

/** Returns the chosen voice if `rankedVoices` has it, else the best one, else null. */
export function selectVoice(rankedVoices, chosenVoiceId) {
  return (
    rankedVoices.find(({id}) => id === chosenVoiceId) ?? rankedVoices[0] ?? null
  );
}
