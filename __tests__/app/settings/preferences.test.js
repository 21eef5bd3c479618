import {screen} from '@testing-library/react-native';
import {pressButton, pressControl, setAppState} from '../../support/renderApp';
import {openSettings} from './openSettings';

describe('Settings', () => {
  it('keeps the default lead time after a restart', async () => {
    const {restartApp} = await openSettings();

    await pressControl('radio', '7 days');
    await restartApp();
    await pressButton('Settings');

    expect(screen.getByRole('radio', {name: '7 days'})).toBeChecked();
  });

  it('raises the speech rate by one step', async () => {
    await openSettings();

    await pressButton('Read faster');

    expect(screen.getByText('1.25×')).toBeOnTheScreen();
  });

  it.each([
    ['Read slower', 0.5],
    ['Read faster', 2],
  ])('disables %s at the rate %d', async (name, ttsRate) => {
    await openSettings({settings: {ttsRate}});

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  it.each([
    ['Privacy', 'What Klarvo cannot turn off'],
    ['Disclaimer', 'No medical advice'],
  ])('opens the %s page', async (pageName, name) => {
    await openSettings();

    await pressButton(pageName);

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });
});

describe('Voice', () => {
  it('plays a sample in the voice that is chosen', async () => {
    const {device} = await openSettings();
    await pressButton('Voice: Default');

    await pressControl('radio', 'Voice 2');

    expect(device.getState().utterances).toMatchObject([
      {voiceId: 'en-standard'},
    ]);
  });

  it('names the chosen voice in Settings', async () => {
    await openSettings({settings: {ttsVoice: 'en-standard'}});

    expect(
      screen.getByRole('button', {name: 'Voice: Voice 2'}),
    ).toBeOnTheScreen();
  });

  it.each(['Stop', 'Back'])('stops the sample on %s', async buttonName => {
    const {device} = await openSettings();
    await pressButton('Voice: Default');
    await pressButton('Play a sample');

    await pressButton(buttonName);

    expect(device.getState().isSpeaking).toBe(false);
  });

  it('reports a speech error', async () => {
    const {services} = await openSettings();
    jest
      .spyOn(services.speech, 'speakUtterance')
      .mockRejectedValue(new Error('synthesis_error'));
    await pressButton('Voice: Default');

    await pressButton('Play a sample');

    expect(screen.getByText(/Reading aloud did not work/)).toBeOnTheScreen();
  });

  it('shows the empty state without a speech engine', async () => {
    await openSettings({
      configureServices: ({speech}) => {
        jest
          .spyOn(speech, 'listVoices')
          .mockRejectedValue(new Error('no_engine'));
      },
    });

    await pressButton('Voice: Not installed');

    expect(screen.getByText('No voice for this language')).toBeOnTheScreen();
  });

  it('finds a voice that was installed in the background', async () => {
    const {device} = await openSettings({device: {hasVoices: false}});
    await pressButton('Voice: Not installed');

    device.setState({hasVoices: true});
    await setAppState('active');

    expect(screen.getByRole('radio', {name: 'Voice 1'})).toBeOnTheScreen();
  });
});
