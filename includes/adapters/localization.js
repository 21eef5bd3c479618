import {I18nManager} from 'react-native';
import {getLocales} from 'react-native-localize';
import RNRestart from 'react-native-restart';

// Android writes the flags asynchronously, and the restart kills the process.
const FLAG_WRITE_DELAY_MS = 500;

function getLayoutDirection() {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

function saveLayoutDirection(direction) {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
}

export const localization = {
  getSystemLocales: () => getLocales().map(({languageTag}) => languageTag),

  /** The direction is fixed when the bundle loads. */
  getLayoutDirection,

  /** Stops the system language from changing the direction of a later launch. */
  lockLayoutDirection: () => saveLayoutDirection(getLayoutDirection()),

  async restartInDirection(direction) {
    saveLayoutDirection(direction);
    await new Promise(resolve => setTimeout(resolve, FLAG_WRITE_DELAY_MS));
    RNRestart.restart(direction);
  },

  /** Resolves the direction that this launch was restarted for, or null. */
  async getRestartDirection() {
    return (await RNRestart.getReason()) ?? null;
  },
};
