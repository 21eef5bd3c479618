import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {act, renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createFakeServices} from '../../dev/fakes';
import {createFakeDevice} from '../../dev/fakes/device';
import {ServicesContext} from '../../includes/hooks/useServices';
import {useSpeech} from '../../includes/hooks/useSpeech';
import {StoresContext} from '../../includes/hooks/useStores';
import {createI18n} from '../../includes/locales';
import {createStores} from '../../includes/stores';
import {advanceTime} from '../support/renderApp';

const LONG_TEXT = 'Pay this bill. '.repeat(300).trim();
const LONG_TEXT_DURATION_MS = 300000;
const Stack = createStackNavigator();

async function startSpeech(text, settings) {
  const device = createFakeDevice();
  const services = createFakeServices(device);
  const stores = createStores(services);
  const i18n = createI18n('en');
  const navigation = createNavigationContainerRef();
  stores.settingsStore.setState({...settings});

  const {result, unmount} = renderHook(() => useSpeech('de'), {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <I18nextProvider i18n={i18n}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen name="First">{() => children}</Stack.Screen>
                <Stack.Screen name="Second">{() => null}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </I18nextProvider>
        </StoresContext>
      </ServicesContext>
    ),
  });
  await advanceTime(0);
  await act(async () => {
    result.current.speakText(text);
  });
  return {device, navigation, result, unmount};
}

describe('useSpeech', () => {
  it('uses the chosen voice and rate', async () => {
    const {device} = await startSpeech('Hallo', {
      ttsVoice: 'de-standard',
      ttsRate: 1.5,
    });

    expect(device.getState().utterances).toEqual([
      {text: 'Hallo', language: 'de', voiceId: 'de-standard', rate: 1.5},
    ]);
  });

  it.each(['en-standard', 'de-network'])(
    'uses the best offline voice instead of %s',
    async ttsVoice => {
      const {device} = await startSpeech('Hallo', {ttsVoice});

      expect(device.getState().utterances[0].voiceId).toBe('de-enhanced');
    },
  );

  it('reads 4,500 characters to the end', async () => {
    const {device, result} = await startSpeech(LONG_TEXT);

    await advanceTime(LONG_TEXT_DURATION_MS);

    const {utterances} = device.getState();
    expect(utterances.map(({text}) => text).join(' ')).toBe(LONG_TEXT);
    expect(result.current.isSpeaking).toBe(false);
  });

  it('reads no further chunk after a stop', async () => {
    const {device, result} = await startSpeech(LONG_TEXT);

    act(() => result.current.stopSpeech());
    await advanceTime(LONG_TEXT_DURATION_MS);

    expect(device.getState().utterances).toHaveLength(1);
  });

  it('keeps isSpeaking when a new text replaces the current one', async () => {
    const {result} = await startSpeech(LONG_TEXT);

    await act(async () => {
      result.current.speakText('Hallo');
    });

    expect(result.current.isSpeaking).toBe(true);
  });

  it('stops when its screen loses focus', async () => {
    const {device, navigation} = await startSpeech(LONG_TEXT);

    act(() => navigation.navigate('Second'));
    await advanceTime(1000);

    expect(device.getState().isSpeaking).toBe(false);
  });

  it('stops on unmount', async () => {
    const {device, unmount} = await startSpeech(LONG_TEXT);

    unmount();
    await advanceTime(0);

    expect(device.getState().isSpeaking).toBe(false);
  });
});
