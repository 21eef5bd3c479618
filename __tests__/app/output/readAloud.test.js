import {screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../support/renderApp';
import {openStoredResult} from './support';

const LONG_SUMMARY = 'Pay this bill. '.repeat(300);
const SPEECH_DURATION_MS = 400000;
const NO_VOICE_MESSAGE = 'Your phone has no voice for this language.';

it('acceptance check 7: read aloud', async () => {
  const {device} = await openStoredResult('medicine', {language: 'de'});

  await pressButton('Read aloud');

  expect(device.getState()).toMatchObject({
    isSpeaking: true,
    utterances: [
      {language: 'de', text: expect.stringContaining('Ein Schmerzmittel')},
    ],
  });

  await pressButton('Stop');

  expect(device.getState().isSpeaking).toBe(false);
});

it('reads a summary of 4,500 characters and the rest to the end', async () => {
  const {device} = await openStoredResult('invoice', {
    reply: {summary: LONG_SUMMARY},
  });

  await pressButton('Read aloud');
  await advanceTime(SPEECH_DURATION_MS);

  const spokenText = device
    .getState()
    .utterances.map(({text}) => text)
    .join(' ');
  expect(spokenText.match(/Pay this bill\./g)).toHaveLength(300);
  expect(spokenText).toMatch(/This does not replace legal advice\.$/);
});

it('offers Read aloud again at the end', async () => {
  await openStoredResult('quiz');

  await pressButton('Read aloud');
  await advanceTime(SPEECH_DURATION_MS);

  expect(screen.getByRole('button', {name: 'Read aloud'})).toBeEnabled();
});

it('stops on leaving the Result', async () => {
  const {device} = await openStoredResult('invoice', {
    reply: {summary: LONG_SUMMARY},
  });
  await pressButton('Read aloud');

  await pressButton('Back');

  expect(device.getState()).toMatchObject({
    isSpeaking: false,
    utterances: [{language: 'en'}],
  });
});

it('has no tooltip with a voice', async () => {
  await openStoredResult('quiz');

  expect(screen.queryByLabelText(NO_VOICE_MESSAGE)).not.toBeOnTheScreen();
});

describe('without a voice', () => {
  beforeEach(() => openStoredResult('quiz', {device: {hasVoices: false}}));

  it('disables Read aloud', () => {
    expect(screen.getByRole('button', {name: 'Read aloud'})).toBeDisabled();
  });

  it('gives a screen reader the reason', () => {
    expect(screen.getByHintText(NO_VOICE_MESSAGE)).toHaveAccessibleName(
      'Read aloud',
    );
  });

  it('shows the tooltip after a tap', async () => {
    await pressButton(NO_VOICE_MESSAGE);

    expect(screen.getByText(NO_VOICE_MESSAGE)).toBeOnTheScreen();
  });

  it('hides the tooltip after 6 seconds', async () => {
    await pressButton(NO_VOICE_MESSAGE);

    await advanceTime(6000);

    expect(screen.queryByText(NO_VOICE_MESSAGE)).not.toBeOnTheScreen();
  });
});
