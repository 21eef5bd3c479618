import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import {getSample} from '../../dev/samples';
import {advanceTime, NOW, pressButton} from '../support/renderApp';
import {mockNativeModules} from './mockNativeModules';

jest.mock('react-native-nitro-modules', () =>
  require('../support/mockNitroModules'),
);

const INVOICE = getSample('invoice');

async function startApp() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([appName]) => appName === 'Klarvo',
  );
  const PhoneApp = getComponent();
  render(<PhoneApp />);
  await advanceTime(0);
  await advanceTime(1000);
}

it(`analyzes a photo through index.js on ${Platform.OS}`, async () => {
  const {files, storedValues} = mockNativeModules({
    recognizedText: INVOICE.buildText(NOW),
  });
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(Response.json(INVOICE.buildReply('en', NOW)));
  await startApp();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();

  await pressButton('Take a photo');
  await pressButton('Agree and continue');

  expect(await screen.findByText('€86.40')).toBeOnTheScreen();
  const [request] = fetchSpy.mock.lastCall;
  expect((await request.json()).pages[0].image).toBe('photo at 3000 at 1600');
  expect([...storedValues.keys()]).toContainEqual(
    expect.stringMatching(/^analysis\//),
  );
  expect([...files.keys()]).toEqual([]);
});
