import {buildTextPdf, INVALID_FILE_BUILDERS} from '../../dev/fakes/pdfFixtures';
import {setDeviceState} from '../support/app';
import {shareFile} from '../support/files';
import {test} from './fixtures';

function waitForScannedPage({app, page}, pageNumber) {
  const name = app.t('scanner.viewPage', {pageNumber});
  return page.getByRole('button', {name, exact: true}).waitFor();
}

test('Scanner and its sheets', async ({app, page}) => {
  await app.open();
  await app.press('home.scan');
  for (const [index, sampleId] of ['invoice', 'notice'].entries()) {
    await waitForScannedPage({app, page}, index + 1);
    await setDeviceState(page, {sampleId});
    await app.press('scanner.addPage');
  }
  await waitForScannedPage({app, page}, 3);
  await app.capture('scanner');
  await app.press('scanner.viewPage', {pageNumber: 2});
  await app.capture('scanner-page');
  await app.press('scanner.backToPages');
  await app.press('common.back');
  await app.capture('scanner-discard');
});

test('Scanner without pages', async ({app, page}) => {
  await app.open();
  await app.press('home.scan');
  await app.press('scanner.deletePage', {pageNumber: 1});
  await app.capture('scanner-delete-page');
  await app.press('common.delete');
  await app.capture('scanner-empty');
  await page.evaluate(() => {
    window.preview.services.scanner.scanPages = () =>
      Promise.reject(new Error('document scan error'));
  });
  await app.press('scanner.addPage');
  await app.capture('scanner-failed');
});

test('Scanner with too many pages', async ({app, page}) => {
  await app.open({device: {scannedPageCount: 32}});
  await app.press('home.scan');
  await waitForScannedPage({app, page}, 32);
  await app.capture('scanner-too-many-pages');
});

test('A pending scan and its viewer', async ({app, page}) => {
  await app.open({device: {isOnline: false}});
  await app.press('home.scan');
  await app.press('scanner.done');
  await app.waitForText('analysisError.scanKept');
  await app.capture('error-scan-offline');
  await app.press('analysisError.backToCamera');
  await app.capture('home-pending-scan');
  await setDeviceState(page, {isOnline: true});
  await app.press('pendingScan.analyze');
  await app.press('pdfCard.viewScan');
  await app.waitForText('pdfViewer.pagePosition', {
    pageNumber: 1,
    pageCount: 1,
  });
  await app.capture('pdf-viewer');
});

test('Result of a long PDF', async ({app, page}) => {
  await app.open({device: {isOnline: false}});
  await shareFile(page, await buildTextPdf(12));
  await setDeviceState(page, {inputSampleId: 'contract'});
  await app.waitForText('analysisError.offline.title');
  await setDeviceState(page, {isOnline: true});
  await app.press('common.retry');
  await app.waitForText('pdfCard.viewPdf');
  await app.captureFullHeight('result-pdf');
  await page.evaluate(() => window.preview.services.fileSystem.deleteAllPdfs());
  await app.press('pdfCard.viewPdf');
  await app.capture('pdf-viewer-failed');
});

test('Rejected files', async ({app, page}) => {
  await app.open();
  for (const [failure, buildFile] of Object.entries(INVALID_FILE_BUILDERS)) {
    await shareFile(page, await buildFile());
    await app.waitForText(`analysisError.${failure}.title`);
    await app.capture(`error-${failure}`);
    await app.press('analysisError.backToCamera');
  }
});
