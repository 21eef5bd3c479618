import {I18nManager} from 'react-native';

const STORAGE_KEY = 'layoutDirection';

/** As on a phone, the direction is fixed when the bundle loads. */
export const LAYOUT_DIRECTION = localStorage.getItem(STORAGE_KEY) ?? 'ltr';

export function saveLayoutDirection(direction) {
  localStorage.setItem(STORAGE_KEY, direction);
}

// react-native-web's I18nManager always reports a left-to-right layout.
const isRTL = LAYOUT_DIRECTION === 'rtl';
Object.assign(I18nManager, {isRTL, getConstants: () => ({isRTL})});
document.dir = LAYOUT_DIRECTION;
