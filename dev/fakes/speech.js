import {LANGUAGES} from '@klarvo/contract';

// Android's limit.
const MAX_UTTERANCE_LENGTH = 3999;
const CHARACTER_DURATION_MS = 60;

const VOICES = LANGUAGES.flatMap(language =>
  [
    {id: `${language}-standard`, quality: 300, isOffline: true},
    {id: `${language}-enhanced`, quality: 400, isOffline: true},
    {id: `${language}-network`, quality: 500, isOffline: false},
  ].map(voice => ({...voice, name: null, locale: language})),
);

/** Takes about as long as speaking would. Resolves whether it reached the end. */
export function playSilently({text, rate}, signal) {
  return new Promise(resolve => {
    const durationMs = (text.length * CHARACTER_DURATION_MS) / rate;
    const timeoutId = setTimeout(() => resolve(true), durationMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve(false);
    });
  });
}

/**
 * Follows `hasVoices`. Records `isSpeaking` and `utterances`, a list of
 * `{text, language, voiceId, rate}`.
 */
export function createFakeSpeech(device, playUtterance = playSilently) {
  function getVoices() {
    return device.getState().hasVoices ? VOICES : [];
  }

  async function speakUtterance(text, {voiceId, rate, signal}) {
    const voice = getVoices().find(({id}) => id === voiceId);
    if (!voice) {
      throw new Error(`voiceId "${voiceId}" is not installed`);
    }
    if (text.length > MAX_UTTERANCE_LENGTH) {
      throw new Error(
        `text.length must be at most ${MAX_UTTERANCE_LENGTH}, received ${text.length}`,
      );
    }
    const utterance = {text, language: voice.locale, voiceId, rate};
    device.setState(state => ({
      utterances: [...state.utterances, utterance],
      isSpeaking: true,
    }));
    const isFinished = await playUtterance(utterance, signal);
    if (device.getState().utterances.at(-1) === utterance) {
      device.setState({isSpeaking: false});
    }
    return isFinished;
  }

  return {listVoices: async () => getVoices(), speakUtterance};
}
