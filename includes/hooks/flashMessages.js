import {AccessibilityInfo} from 'react-native';
import {showMessage} from 'react-native-flash-message';

function showAndAnnounce(message, options) {
  showMessage({message, ...options});
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessMessage(message) {
  showAndAnnounce(message, {type: 'success', duration: 2500});
}

export function showErrorMessage(message) {
  showAndAnnounce(message, {type: 'danger', duration: 7000});
}
