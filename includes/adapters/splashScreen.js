import BootSplash from 'react-native-bootsplash';

export const splashScreen = {
  hideSplashScreen() {
    return BootSplash.hide({fade: true});
  },
};
