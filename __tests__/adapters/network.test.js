import {NativeModules} from 'react-native';

const getCurrentState = jest
  .fn()
  .mockResolvedValue({type: 'wifi', isConnected: true});
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure() {},
  addListener() {},
  removeListeners() {},
};
const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
const {network} = require('../../includes/adapters/network');

it.each([
  [{type: 'none', isConnected: false}, true],
  [{type: 'wifi', isConnected: true, isInternetReachable: false}, false],
  [{type: 'unknown', isConnected: false}, false],
  [{type: 'unknown', isConnected: null}, false],
])('maps %j to offline = %s', async (state, expected) => {
  getCurrentState.mockResolvedValue(state);

  expect(await network.checkIsOffline()).toBe(expected);
});

it('sends no reachability probe', async () => {
  getCurrentState.mockResolvedValue({type: 'wifi', isConnected: true});

  await network.checkIsOffline();

  expect(fetchSpy).not.toHaveBeenCalled();
});
