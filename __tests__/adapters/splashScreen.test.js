import {NativeModules} from 'react-native';

it('hides the native splash screen with a fade', async () => {
  NativeModules.RNBootSplash = {hide: jest.fn().mockResolvedValue(true)};
  const {splashScreen} = require('../../includes/adapters/splashScreen');

  await splashScreen.hideSplashScreen();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
});
