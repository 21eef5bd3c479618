import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {splitIntoChunks} from '../domain/speech/chunks';
import {selectVoice} from '../domain/speech/voices';
import {showErrorMessage} from './flashMessages';
import {useServices} from './useServices';
import {useStores} from './useStores';
import {useVoices} from './useVoices';

async function speakChunks(speech, text, options) {
  for (const chunk of splitIntoChunks(text)) {
    const isFinished = await speech.speakUtterance(chunk, options);
    if (!isFinished || options.signal.aborted) {
      return;
    }
  }
}

/**
 * Reads text in `language` aloud with the chosen voice and rate, until the
 * screen loses focus. `isAvailable` is false while `isLoading`.
 */
export function useSpeech(language) {
  const {t} = useTranslation();
  const {speech} = useServices();
  const {settingsStore} = useStores();
  const {voices, isLoading} = useVoices(language);
  const controllerRef = useRef(null);
  const [isSpeaking, setIsSpeaking] = useState(false);

  const stopSpeech = useCallback(() => {
    controllerRef.current?.abort();
    setIsSpeaking(false);
  }, []);

  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));

  async function speakText(text) {
    stopSpeech();
    const {ttsVoice, ttsRate} = settingsStore.getState();
    const voice = selectVoice(voices, ttsVoice);
    if (!voice) {
      showErrorMessage(t('speech.unavailable'));
      return;
    }

    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setIsSpeaking(true);
    try {
      await speakChunks(speech, text, {
        voiceId: voice.id,
        rate: ttsRate,
        signal,
      });
    } catch {
      if (!signal.aborted) {
        showErrorMessage(t('speech.failed'));
      }
    }
    // After an abort, `isSpeaking` may already belong to a newer call.
    if (!signal.aborted) {
      setIsSpeaking(false);
    }
  }

  return {
    isAvailable: voices.length > 0,
    isLoading,
    isSpeaking,
    voices,
    speakText,
    stopSpeech,
  };
}
