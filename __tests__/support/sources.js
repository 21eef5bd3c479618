import {act} from '@testing-library/react-native';
import {advanceTime, pressButton} from './renderApp';

// Analyzing opens, and Result or an error replaces it.
const SETTLE_DURATION_MS = 1200;

export const JPEG_BASE64 = '/9j/4AAQSkZJRgAB';

export async function importFile({device}, base64) {
  await act(async () => device.setState({pickedFile: base64}));
  await pressButton('Import PDF');
  await advanceTime(SETTLE_DURATION_MS);
}

export async function shareFile({services}, base64) {
  await act(async () => services.shareReceiver.shareFile(base64));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function openScanner({device}, scannedPageCount) {
  await act(async () => device.setState({scannedPageCount}));
  await pressButton('Scan document');
}

export async function finishScan(app, scannedPageCount = 2) {
  await openScanner(app, scannedPageCount);
  await pressButton('Done');
  await advanceTime(SETTLE_DURATION_MS);
}

export async function listPdfPaths({services}) {
  return (await services.fileSystem.listPdfs()).map(({pdfPath}) => pdfPath);
}

/** Makes `service[methodName]` do its work at once but settle only after `delayMs`. */
export function delayMethod(service, methodName, delayMs) {
  const callOriginal = service[methodName];
  return jest
    .spyOn(service, methodName)
    .mockImplementation((...parameters) =>
      callOriginal(...parameters).finally(
        () => new Promise(resolve => setTimeout(resolve, delayMs)),
      ),
    );
}

export function failMethod(service, methodName) {
  return jest
    .spyOn(service, methodName)
    .mockRejectedValue(new Error(`${methodName} failed`));
}
