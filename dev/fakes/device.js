import {createStore} from 'zustand';
import {DEFAULT_SAMPLE_ID} from '../samples';

const DEFAULT_STATE = {
  // Conditions, set by a test or the preview's panel.
  sampleId: DEFAULT_SAMPLE_ID,
  scenario: 'success',
  isOnline: true,
  hasCameraPermission: true,
  hasNotificationPermission: true,
  hasVoices: true,
  isStorageFull: false,
  systemLocale: 'en-GB',

  // Effects, recorded by the fakes.
  inputSampleId: null,
  analysisRequests: [],
  notifications: [],
  clipboardText: null,
  sharedItems: [],
  isAppSettingsOpen: false,
};

/** The state of a simulated phone, which all fakes share. */
export function createFakeDevice(initialState) {
  return createStore(() => ({...DEFAULT_STATE, ...initialState}));
}
