import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {showMessage} from 'react-native-flash-message';
import {create} from 'zustand';

const useFooterStore = create(() => ({height: 0}));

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

/** The height of the focused screen's footer, or 0 without one. */
export function useFooterHeight() {
  return useFooterStore(state => state.height);
}

/** Returns the `onLayout` handler of a footer that flash messages must not cover. */
export function useFooterLayoutHandler() {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      useFooterStore.setState({height});
      return () => useFooterStore.setState({height: 0});
    }, [height]),
  );

  return event => setHeight(event.nativeEvent.layout.height);
}
