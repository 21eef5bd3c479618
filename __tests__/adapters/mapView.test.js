import {fireEvent, render, screen} from '@testing-library/react-native';
import {MapView} from '../../includes/adapters/mapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const COORDINATES = {latitude: 50.9413, longitude: 6.9583};

it('centers a Google map on the coordinates', () => {
  render(<MapView coordinates={COORDINATES} />);

  expect(screen.root.props).toMatchObject({
    provider: 'google',
    initialRegion: COORDINATES,
  });
});

it('puts a marker on the coordinates', () => {
  render(<MapView coordinates={COORDINATES} />);

  expect(screen.root.findByType('Marker')).toHaveProp(
    'coordinate',
    COORDINATES,
  );
});

it('calls onLoaded when the tiles have loaded', () => {
  const onLoaded = jest.fn();
  render(<MapView coordinates={COORDINATES} onLoaded={onLoaded} />);

  fireEvent(screen.root, 'mapLoaded');

  expect(onLoaded).toHaveBeenCalledTimes(1);
});
