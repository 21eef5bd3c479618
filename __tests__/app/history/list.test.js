import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../../support/renderApp';
import {
  enterQuery,
  listRowLabels,
  openScreen,
  PARCEL_TITLE,
  REMINDER_TITLE,
  WINE_TITLE,
} from './support';

it('acceptance check 1: empty history', async () => {
  await openScreen('History', {analyses: []});

  expect(
    screen.getByText('No analyses yet — take your first photo.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('January: 0 analyses')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: 0$/)).toHaveLength(7);
});

it('acceptance check 8: search', async () => {
  await openScreen('History');
  await enterQuery('Mahnung');

  expect(listRowLabels()).toEqual([REMINDER_TITLE]);
});

it('lists analyses newest first under their day', async () => {
  await openScreen('History');

  expect(listRowLabels()).toEqual([REMINDER_TITLE, PARCEL_TITLE, WINE_TITLE]);
  expect(
    screen.getAllByRole('heading', {
      name: /^(Today|Yesterday|24 December 2026)$/,
    }),
  ).toHaveLength(3);
});

it('gives screen readers the details of a row', async () => {
  await openScreen('History');

  expect(
    screen.getByRole('button', {name: REMINDER_TITLE}),
  ).toHaveAccessibilityValue({
    text: 'Document. Payment reminder · €148.20. Due in 10 days',
  });
});

it('updates the time left when the app returns on a later day', async () => {
  await openScreen('History');
  jest.setSystemTime(new Date('2027-01-19T08:00'));
  await setAppState('active');
  await advanceTime(100);

  expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
});

it('shows the matching excerpt as printed', async () => {
  await openScreen('History');
  await enterQuery('STROMRECHNUNG');

  expect(screen.getByText('Stromrechnung')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await openScreen('History');
  await pressButton('Category');
  await pressControl('radio', 'Parcel');

  expect(listRowLabels()).toEqual([PARCEL_TITLE]);
});

it('filters by open deadline', async () => {
  await openScreen('History');
  await pressControl('checkbox', 'Open deadline');

  expect(listRowLabels()).toEqual([REMINDER_TITLE]);
});

it('applies the month filter to the list and the statistics', async () => {
  await openScreen('History');
  await pressButton('Month');
  await pressControl('radio', 'December 2026');

  expect(listRowLabels()).toEqual([WINE_TITLE]);
  expect(screen.getByLabelText('December 2026: 1 analysis')).toBeOnTheScreen();
});

it('clears the search and the filters from the no-match state', async () => {
  await openScreen('History');
  await pressControl('checkbox', 'Open deadline');
  await enterQuery('Riesling');
  await pressButton('Clear filters');

  expect(listRowLabels()).toHaveLength(3);
});

it('opens a new analysis after a restart', async () => {
  const {restartApp} = await renderApp();
  await pressButton('Take a photo');
  await restartApp();
  await pressButton('History');
  await pressButton(REMINDER_TITLE);

  expect(screen.getByText('Document · Payment reminder')).toBeOnTheScreen();
});
