import {rankVoices} from '../../../includes/domain/speech/voices';
import {createFakeLocalization} from '../../fakes/localization';
import {createFakeSpeech, playSilently} from '../../fakes/speech';
import {LAYOUT_DIRECTION, saveLayoutDirection} from '../layoutDirection';

function listBrowserVoices() {
  return (window.speechSynthesis?.getVoices() ?? []).map(browserVoice => ({
    id: browserVoice.voiceURI,
    locale: browserVoice.lang,
    quality: Number(browserVoice.default),
    isOffline: browserVoice.localService,
    browserVoice,
  }));
}

function playInBrowser({text, language, rate}, signal) {
  const [voice] = rankVoices(listBrowserVoices(), language);
  if (!voice) {
    return playSilently({text, rate}, signal);
  }
  return new Promise(resolve => {
    signal.addEventListener('abort', () => {
      window.speechSynthesis.cancel();
      resolve(false);
    });
    window.speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), {
        voice: voice.browserVoice,
        rate,
        onend: () => resolve(true),
        onerror: () => resolve(false),
      }),
    );
  });
}

export function createPreviewLanguageServices(device) {
  // Chromium starts loading its voices on the first request.
  listBrowserVoices();

  return {
    localization: {
      ...createFakeLocalization(device),
      getLayoutDirection: () => LAYOUT_DIRECTION,
      async restartInDirection(direction) {
        saveLayoutDirection(direction);
        window.location.reload();
      },
    },
    speech: createFakeSpeech(device, playInBrowser),
  };
}
