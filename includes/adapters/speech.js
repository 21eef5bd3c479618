import {Platform} from 'react-native';
import Tts from 'react-native-tts';

const IOS_NORMAL_RATE = 0.5;
const IOS_RATE_PER_DOUBLING = 0.15;

// The library reports 500 for an enhanced iOS voice and 300 for every other one.
const IOS_QUALITY_OVERRIDES = [
  {idPattern: /^com\.apple\.voice\.premium\./, quality: 600},
  {idPattern: /^com\.apple\.(eloquence|speech\.synthesis)\./, quality: 100},
];

function mapVoice(voice) {
  const override = IOS_QUALITY_OVERRIDES.find(({idPattern}) =>
    idPattern.test(voice.id),
  );
  return {
    id: voice.id,
    // Android repeats the id, such as `de-de-x-nfh-local`, as the name.
    name: voice.name === voice.id ? null : voice.name,
    locale: voice.language,
    quality: override?.quality ?? voice.quality,
    isOffline: !voice.networkConnectionRequired && !voice.notInstalled,
  };
}

/** Android takes a multiplier; iOS takes a value strictly between 0 and 1. */
function getNativeRate(rate) {
  return Platform.OS === 'ios'
    ? IOS_NORMAL_RATE + IOS_RATE_PER_DOUBLING * Math.log2(rate)
    : rate;
}

function playUtterance(text, signal) {
  const subscriptions = [];

  return new Promise((resolve, reject) => {
    // Android's utterance ids are text hashes, so only the start event separates
    // this utterance from the late cancel event of an identical one.
    let hasStarted = false;
    const listeners = {
      'tts-start': () => (hasStarted = true),
      'tts-finish': () => resolve(true),
      'tts-cancel': () => hasStarted && resolve(false),
      // iOS raises an error for a listener of an event that it does not declare.
      ...(Platform.OS === 'android' && {
        'tts-error': ({utteranceId}) =>
          reject(new Error(`synthesis failed for utteranceId ${utteranceId}`)),
      }),
    };
    for (const [eventName, listener] of Object.entries(listeners)) {
      subscriptions.push(Tts.addEventListener(eventName, listener));
    }

    function stopUtterance() {
      Tts.stop(false).then(() => resolve(false), reject);
    }
    signal.addEventListener('abort', stopUtterance);
    subscriptions.push({
      remove: () => signal.removeEventListener('abort', stopUtterance),
    });

    Tts.speak(text).catch(reject);
  }).finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

export const speech = {
  /** Resolves `{id, name, locale, quality, isOffline}` per voice. Rejects without an engine. */
  async listVoices() {
    await Tts.getInitStatus();
    return (await Tts.voices()).map(mapVoice);
  },

  /** Resolves true at the end of `text`, or false once `signal` or the system stops it. */
  async speakUtterance(text, {voiceId, rate, signal}) {
    await Tts.getInitStatus();
    await Promise.all([
      Tts.setIgnoreSilentSwitch('ignore'),
      Tts.setDefaultVoice(voiceId),
      Tts.setDefaultRate(getNativeRate(rate), true),
    ]);
    return signal.aborted ? false : playUtterance(text, signal);
  },
};
