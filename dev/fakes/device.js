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
  isKeyListingFailing: false,
  storageReadDelayMs: 0,
  systemLocale: 'en-GB',
  layoutDirection: 'ltr',
  mapScenario: 'success',
  pickedFile: null,
  scannedPageCount: 1,

  // Effects, recorded by the fakes.
  inputSampleId: null,
  analysisRequests: [],
  notifications: [],
  clipboardText: null,
  sharedItems: [],
  printedPages: [],
  openedPdf: null,
  utterances: [],
  restartDirection: null,
  isAppSettingsOpen: false,
  isCameraActive: false,
  isLayoutDirectionLocked: false,
  isSpeaking: false,
  isTorchOn: false,
};

/** The state of a simulated phone, which all fakes share. */
export function createFakeDevice(initialState) {
  return createStore(() => ({...DEFAULT_STATE, ...initialState}));
}
