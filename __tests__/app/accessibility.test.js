import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStoredAnalyses,
  renderApp,
} from '../support/renderApp';
import {openPaymentReminder, openSample} from './documents/support';

const LETTER_TITLE = 'Your electricity bill is overdue';
const CONTROL_ROLE = /^(button|link|radio|checkbox|switch)$/;
const READABLE_NAME = /[\p{L}\p{N}]/u;

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

function renderAppWithLetter(options) {
  return renderApp({
    analyses: [buildSampleAnalysis('payment-reminder')],
    ...options,
  });
}

/** Describes each pressable element that lacks a role or a readable name. */
function listUnlabelledControls() {
  const labelledControls = screen.getAllByRole(CONTROL_ROLE, {
    name: READABLE_NAME,
  });
  return screen.root
    .findAll(
      ({type, props}) =>
        typeof type === 'string' && Boolean(props.onClick ?? props.onPress),
    )
    .filter(
      element =>
        !isHiddenFromAccessibility(element) &&
        !labelledControls.includes(element),
    )
    .map(element => ({
      role: element.props.role,
      label: element.props.accessibilityLabel,
      text: within(element)
        .queryAllByText(/./)
        .map(({props}) => props.children),
    }));
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});

describe('with a screen reader', () => {
  it('captures a letter and announces the progress and the title', async () => {
    await renderApp();

    await pressButton('Take a photo');
    await screen.findByRole('button', {name: 'Read aloud'});

    expect(listAnnouncements()[0]).toBe('Reading the text on your phone');
    expect(listAnnouncements().at(-1)).toBe(LETTER_TITLE);
  });

  it('announces the step of a running request', async () => {
    await renderApp({device: {scenario: 'slow'}});

    await pressButton('Take a photo');

    expect(listAnnouncements().at(-1)).toBe('Writing your explanation');
  });

  it('announces a failed analysis', async () => {
    await renderApp({device: {isOnline: false}});

    await pressButton('Take a photo');

    expect(listAnnouncements().at(-1)).toBe('Analysis needs a connection');
  });

  it.each([
    ['radio', 'Medicine'],
    ['switch', 'Light'],
  ])('reports the state of the %s "%s"', async (role, name) => {
    await renderApp();
    expect(screen.getByRole(role, {name})).not.toBeChecked();

    await pressControl(role, name);

    expect(screen.getByRole(role, {name})).toBeChecked();
  });

  it('reads a result aloud and stops', async () => {
    const {device} = await openPaymentReminder();

    await pressButton('Read aloud');
    expect(device.getState().isSpeaking).toBe(true);

    await pressButton('Stop');
    expect(device.getState().isSpeaking).toBe(false);
  });

  it('sets a reminder and announces it', async () => {
    const {device} = await openPaymentReminder();

    await pressButton('Set reminder');
    await pressControl('radio', '1 day');
    await pressButton('Save reminder');

    expect(device.getState().notifications).toHaveLength(1);
    expect(listAnnouncements().at(-1)).toBe('Reminder saved');
  });

  it('deletes a History row through its accessibility action', async () => {
    const {services} = await renderAppWithLetter();
    await pressButton('History');

    fireEvent(
      screen.getByRole('button', {name: LETTER_TITLE}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'delete'}},
    );
    await pressButton('Delete');

    expect(await readStoredAnalyses(services)).toEqual([]);
    expect(listAnnouncements()).toContain('Analysis deleted');
  });
});

describe('a sheet', () => {
  async function openDeletionSheet() {
    await renderApp();
    await pressButton('Settings');
    await pressButton('Delete all data');
    return screen.getByRole('heading', {name: 'Delete all data?'});
  }

  it('moves screen reader focus to its title once it is open', async () => {
    const title = await openDeletionSheet();

    // Jest has no layout, so the sheet never reaches snap index 0 by itself.
    fireEvent(title, 'change', 0);

    const [target, eventType] =
      AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([target.props.children, eventType]).toEqual([
      'Delete all data?',
      'focus',
    ]);
  });

  it('closes on the escape gesture', async () => {
    const title = await openDeletionSheet();

    fireEvent(title, 'accessibilityEscape');
    await advanceTime(0);

    expect(title).not.toBeOnTheScreen();
  });
});

describe('every control has a role and a label', () => {
  it.each([
    ['Home', [], {}],
    [
      'Home without camera permission',
      [],
      {device: {hasCameraPermission: false}},
    ],
    [
      'Home with a pending scan',
      ['Scan document', 'Done', 'Back to camera'],
      {device: {isOnline: false}},
    ],
    [
      'Analyzing and its consent sheet',
      ['Take a photo'],
      {settings: {hasConsented: false}},
    ],
    ['a failed analysis', ['Take a photo'], {device: {isOnline: false}}],
    ['Scanner and its page sheet', ['Scan document', 'View page 1'], {}],
    ['the PDF viewer', ['Scan document', 'Done', 'View your scan'], {}],
    ['History and its filter sheet', ['History', 'Category'], {}],
    [
      'the reminder sheet and its calendar',
      ['History', LETTER_TITLE, 'Set reminder', /^Due date/],
      {},
    ],
    ['Glossary', ['Glossary'], {}],
    ['Settings and its deletion sheet', ['Settings', 'Delete all data'], {}],
    ['Language', ['Settings', /^Language/], {}],
    ['Voice', ['Settings', /^Voice/], {}],
    ['Privacy', ['Settings', 'Privacy'], {}],
  ])('in %s', async (_screenName, buttonNames, options) => {
    await renderAppWithLetter(options);

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(listUnlabelledControls()).toEqual([]);
  });

  it.each([
    'notice',
    'parcel',
    'medicine',
    'landmark',
    'wine',
    'quiz',
    'nature',
    'unreadable',
  ])('in the Result of the %s sample', async sampleId => {
    await openSample(sampleId);

    expect(listUnlabelledControls()).toEqual([]);
  });
});
