import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitStatus: jest.fn(async () => 'success'),
  setDefaultRate: jest.fn(async () => 'success'),
  setDefaultVoice: jest.fn(async () => 'success'),
  setIgnoreSilentSwitch: jest.fn(async () => 'success'),
  speak: jest.fn(async () => '1'),
  stop: jest.fn(async () => true),
  voices: jest.fn(async () => []),
};
// The library reads its native module on import.
NativeModules.TextToSpeech = nativeModule;
const {speech} = require('../../includes/adapters/speech');

function emitEvents(...eventNames) {
  eventNames.forEach(name => DeviceEventEmitter.emit(name, {utteranceId: '1'}));
}

function requestUtterance(rate = 1) {
  const controller = new AbortController();
  const result = speech.speakUtterance('Hallo', {
    voiceId: 'anna',
    rate,
    signal: controller.signal,
  });
  return {controller, result};
}

async function startUtterance(rate) {
  const utterance = requestUtterance(rate);
  await new Promise(setImmediate);
  return utterance;
}

afterEach(() => {
  emitEvents('tts-finish');
  jest.clearAllMocks();
});

describe.each(['ios', 'android'])('speech on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('speaks with the requested voice', async () => {
    await startUtterance();

    expect(nativeModule.setDefaultVoice).toHaveBeenCalledWith('anna');
    expect(nativeModule.speak).toHaveBeenCalledWith('Hallo', {});
  });

  it.each([
    ['true at the end', ['tts-start', 'tts-finish'], true],
    ['false after a system interruption', ['tts-start', 'tts-cancel'], false],
    [
      'true despite a late cancel event of an earlier utterance',
      ['tts-cancel', 'tts-start', 'tts-finish'],
      true,
    ],
  ])('resolves %s', async (_description, eventNames, expected) => {
    const {result} = await startUtterance();

    emitEvents(...eventNames);

    expect(await result).toBe(expected);
  });

  it('stops the engine on abort', async () => {
    const {controller, result} = await startUtterance();

    controller.abort();

    expect(await result).toBe(false);
    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  it('does not speak after an abort during the setup', async () => {
    const {controller, result} = requestUtterance();

    controller.abort();
    await result;

    expect(nativeModule.speak).not.toHaveBeenCalled();
  });

  it('does not fall back to the default voice, which may be online', async () => {
    nativeModule.setDefaultVoice.mockRejectedValueOnce(new Error('not_found'));

    await expect(requestUtterance().result).rejects.toThrow('not_found');
    expect(nativeModule.speak).not.toHaveBeenCalled();
  });

  it('removes its listeners at the end', async () => {
    const {result} = await startUtterance();

    emitEvents('tts-finish');
    await result;

    expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
  });
});

describe('iOS specifics', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it.each([
    [0.5, 0.35],
    [1, 0.5],
    [2, 0.65],
  ])('maps the rate %d to %d', async (rate, expected) => {
    await startUtterance(rate);

    expect(nativeModule.setDefaultRate).toHaveBeenCalledWith(expected, true);
  });

  it('speaks while the phone is muted', async () => {
    await startUtterance();

    expect(nativeModule.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  });

  it('subscribes only to the events that the module declares', async () => {
    await startUtterance();

    expect(nativeModule.addListener.mock.calls.flat()).toEqual([
      'tts-start',
      'tts-finish',
      'tts-cancel',
    ]);
  });

  it.each([
    ['com.apple.voice.premium.en-US.Ava', 600],
    ['com.apple.voice.compact.en-US.Samantha', 300],
    ['com.apple.speech.synthesis.voice.Bells', 100],
  ])('gives %s the quality %d', async (id, quality) => {
    nativeModule.voices.mockResolvedValueOnce([
      {id, name: 'Name', language: 'en-US', quality: 300},
    ]);

    expect(await speech.listVoices()).toEqual([
      {id, name: 'Name', locale: 'en-US', quality, isOffline: true},
    ]);
  });
});

describe('Android specifics', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('passes the rate as a multiplier', async () => {
    await startUtterance(1.5);

    expect(nativeModule.setDefaultRate).toHaveBeenCalledWith(1.5, true);
  });

  it('rejects after a synthesis error', async () => {
    const {result} = await startUtterance();

    emitEvents('tts-error');

    await expect(result).rejects.toThrow('synthesis failed for utteranceId 1');
  });

  it('rejects the voice list without an engine', async () => {
    nativeModule.getInitStatus.mockRejectedValueOnce(new Error('no_engine'));

    await expect(speech.listVoices()).rejects.toThrow('no_engine');
  });

  it.each([
    [{}, true],
    [{networkConnectionRequired: true}, false],
    [{notInstalled: true}, false],
  ])('maps a voice with %j to isOffline %s', async (flags, isOffline) => {
    const id = 'de-de-x-nfh';
    nativeModule.voices.mockResolvedValueOnce([
      {id, name: id, language: 'de-DE', quality: 400, ...flags},
    ]);

    expect(await speech.listVoices()).toEqual([
      {id, name: null, locale: 'de-DE', quality: 400, isOffline},
    ]);
  });
});
