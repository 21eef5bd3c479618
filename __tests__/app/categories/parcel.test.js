import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {pressButton} from '../../support/renderApp';
import {openResult} from './openResult';

const MISREAD_NUMBER = {details: {trackingNumber: '1Z999AA10123456734'}};

describe('acceptance check 3: parcel label', () => {
  it('shows the carrier and the tracking number', async () => {
    await openResult('parcel');

    expect(screen.getByRole('heading', {name: 'UPS'})).toBeOnTheScreen();
    expect(screen.getByText('1Z 999 AA1 01 2345 6784')).toBeOnTheScreen();
  });

  it("opens the carrier's page on Track", async () => {
    await openResult('parcel');

    await pressButton('Track');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784',
    );
  });
});

it('confirms a valid check digit', async () => {
  await openResult('parcel');

  expect(screen.getByText('Check digit is correct')).toBeOnTheScreen();
});

it('copies the number without spaces', async () => {
  const {device} = await openResult('parcel');

  await pressButton('Copy tracking number');

  expect(device.getState().clipboardText).toBe('1Z999AA10123456784');
});

it('shows a message when the link does not open', async () => {
  await openResult('parcel');
  Linking.openURL.mockRejectedValue(new Error('No activity handles the URL'));

  await pressButton('Track');

  expect(screen.getByText(/The link did not open/)).toBeOnTheScreen();
});

it('offers only Copy for an unknown carrier', async () => {
  await openResult('parcel', {details: {carrier: 'unknown'}});

  expect(
    screen.getByRole('button', {name: 'Copy tracking number'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Track'})).toBeNull();
});

it('advises a new photo for an unusable number', async () => {
  await openResult('parcel', {details: {trackingNumber: '1Z99'}});

  expect(screen.getByText('No tracking number found')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Take a new photo'}),
  ).toBeOnTheScreen();
});

it('shows one note instead of the mark without recognized text', async () => {
  await openResult('parcel', {text: ''});

  expect(screen.getByText(/could not read the label/)).toBeOnTheScreen();
  expect(screen.queryByText('Please compare with the label')).toBeNull();
});

describe('failed check digit', () => {
  it('warns', async () => {
    await openResult('parcel', MISREAD_NUMBER);

    expect(
      screen.getByText(/The check digit does not match/),
    ).toBeOnTheScreen();
  });

  it('still allows Track', async () => {
    await openResult('parcel', MISREAD_NUMBER);

    await pressButton('Track');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456734',
    );
  });

  it('offers the valid number from the label', async () => {
    await openResult('parcel', MISREAD_NUMBER);

    await pressButton('Track this number');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784',
    );
  });
});
