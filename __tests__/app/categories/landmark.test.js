import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {advanceTime, pressButton, pressControl} from '../../support/renderApp';
import {openResult} from './openResult';

const MAP_LOAD_TIMEOUT_MS = 10000;

it('shows the history', async () => {
  await openResult('landmark');

  expect(screen.getByText(/Building began in 1248/)).toBeOnTheScreen();
});

it('opens the map link at the coordinates', async () => {
  await openResult('landmark');

  await pressControl('link', 'Open in Google Maps');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.google.com/maps/search/?api=1&query=50.9413%2C6.9583',
  );
});

it('shows "Uncertain" when the model is', async () => {
  await openResult('landmark', {reply: {confidence: 'uncertain'}});

  expect(screen.getByText('Uncertain')).toBeOnTheScreen();
});

describe('embedded map', () => {
  it('is not mounted before a tap', async () => {
    await openResult('landmark');

    expect(
      screen.queryByRole('img', {name: 'Map of Cologne Cathedral'}),
    ).toBeNull();
  });

  it('stays after its tiles have loaded', async () => {
    await openResult('landmark');

    await pressButton('Show map');
    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    expect(
      screen.getByRole('img', {name: 'Map of Cologne Cathedral'}),
    ).toBeOnTheScreen();
  });

  it('leaves a message and the link when no tiles load', async () => {
    const {device} = await openResult('landmark');
    device.setState({mapScenario: 'no_tiles'});

    await pressButton('Show map');
    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    expect(screen.getByText(/The map did not load/)).toBeOnTheScreen();
    expect(
      screen.getByRole('link', {name: 'Open in Google Maps'}),
    ).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    const {device} = await openResult('landmark');
    device.setState({mapScenario: 'no_tiles'});
    await pressButton('Show map');
    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    device.setState({mapScenario: 'success'});
    await pressButton('Retry');

    expect(
      screen.getByRole('img', {name: 'Map of Cologne Cathedral'}),
    ).toBeOnTheScreen();
  });

  it('leaves only the link without a key', async () => {
    await openResult('landmark', {device: {mapScenario: 'no_key'}});

    expect(screen.queryByRole('button', {name: 'Show map'})).toBeNull();
    expect(
      screen.getByRole('link', {name: 'Open in Google Maps'}),
    ).toBeOnTheScreen();
  });

  it('leaves the encyclopedia link without coordinates', async () => {
    await openResult('landmark', {details: {coordinates: null}});

    expect(screen.queryByRole('button', {name: 'Show map'})).toBeNull();
    expect(
      screen.getByRole('link', {name: 'Read more on Wikipedia'}),
    ).toBeOnTheScreen();
  });
});
