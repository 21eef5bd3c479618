import {createFakeAnalysisClient} from './analysisClient';
import {createFakeFileSystem} from './fileSystem';
import {createFakeImageServices} from './imageServices';
import {createFakeLocalization} from './localization';
import {createFakeMapView} from './mapView';
import {createFakeNotifications} from './notifications';
import {createFakePdfPrinter} from './pdfPrinter';
import {createFakePdfServices} from './pdfServices';
import {createFakeSharing} from './sharing';
import {createFakeSpeech} from './speech';
import {createFakeStorage} from './storage';

/** Every service that index.js passes to App, in memory. */
export function createFakeServices(
  device,
  fileSystem = createFakeFileSystem(),
) {
  return {
    ...createFakeImageServices(device, fileSystem),
    ...createFakePdfServices(device, fileSystem),
    analysisClient: createFakeAnalysisClient(device),
    clipboard: {copyText: clipboardText => device.setState({clipboardText})},
    fileSystem,
    localization: createFakeLocalization(device),
    MapView: createFakeMapView(device),
    network: {checkIsOffline: async () => !device.getState().isOnline},
    notifications: createFakeNotifications(device),
    pdfPrinter: createFakePdfPrinter(device, fileSystem),
    sharing: createFakeSharing(device),
    speech: createFakeSpeech(device),
    splashScreen: {hideSplashScreen: async () => {}},
    storage: createFakeStorage(device),
    systemSettings: {
      openAppSettings: async () => device.setState({isAppSettingsOpen: true}),
    },
  };
}
