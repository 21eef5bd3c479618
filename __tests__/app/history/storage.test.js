import {screen} from '@testing-library/react-native';
import storageVersion1 from '../../fixtures/storageVersion1.json';
import {
  advanceTime,
  pressButton,
  readStoredAnalyses,
  renderApp,
} from '../../support/renderApp';
import {
  ANALYSES,
  listRowLabels,
  openScreen,
  PARCEL_TITLE,
  REMINDER_TITLE,
  requestDeletion,
} from './support';

it('acceptance check 9: delete by swiping', async () => {
  const {device, services} = await openScreen('History', {
    analyses: [storageVersion1['analysis/payment-reminder']],
  });
  expect(device.getState().notifications).toHaveLength(1);

  await requestDeletion(REMINDER_TITLE);
  await pressButton('Delete');

  expect(listRowLabels()).toEqual([]);
  expect(await readStoredAnalyses(services)).toEqual([]);
  expect(device.getState().notifications).toEqual([]);
});

it('keeps the row when its deletion is cancelled', async () => {
  await openScreen('History');
  await requestDeletion(PARCEL_TITLE);
  await pressButton('Cancel');

  expect(listRowLabels()).toContain(PARCEL_TITLE);
});

it('reports a failed deletion', async () => {
  const {device} = await openScreen('History');
  device.setState({isStorageFull: true});
  await requestDeletion(PARCEL_TITLE);
  await pressButton('Delete');

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});

it('shows a loading state until storage answers', async () => {
  await openScreen('History', {device: {storageReadDelayMs: 10000}});
  expect(screen.getByLabelText('Loading your analyses')).toBeOnTheScreen();
  expect(screen.queryByText(/No analyses yet/)).toBeNull();

  await advanceTime(10000);

  expect(listRowLabels()).toHaveLength(3);
});

it('loads again on Retry after a failed load', async () => {
  const {device} = await openScreen('History', {
    device: {isKeyListingFailing: true},
  });
  expect(
    screen.getByText('Your analyses could not be loaded'),
  ).toBeOnTheScreen();

  device.setState({isKeyListingFailing: false});
  await pressButton('Retry');

  expect(listRowLabels()).toHaveLength(3);
});

it('lists a new analysis beside the report of a failed load', async () => {
  await renderApp({device: {isKeyListingFailing: true}});
  await pressButton('Take a photo');
  await pressButton('Back');
  await pressButton('History');

  expect(listRowLabels()).toEqual([REMINDER_TITLE]);
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it('reports an unreadable record and lists the others', async () => {
  await openScreen('History', {
    analyses: [...ANALYSES, {id: 'newer', schemaVersion: 2}],
  });

  expect(screen.getByText('1 analysis cannot be opened')).toBeOnTheScreen();
  expect(listRowLabels()).toHaveLength(3);
});
