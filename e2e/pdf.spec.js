import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {buildPageText, buildPdf, buildTextPdf} from '../dev/fakes/pdfFixtures';
import {
  listTemporaryFiles,
  openApp,
  pressButton,
  readStoredAnalyses,
  setDeviceState,
} from './support/app';
import {
  importFile,
  listPdfs,
  shareFile,
  shareFileToClosedApp,
} from './support/files';

test('acceptance check 10: share-in PDF', async ({page}) => {
  await openApp(page, {settings: {hasConsented: false}});

  await shareFileToClosedApp(page, await buildTextPdf(2));

  await expect(page.getByText('Taking a close look')).toBeVisible();
  await pressButton(page, 'Agree and continue');
  await expect(page.getByText('2 pages · saved on this phone')).toBeVisible();
  await expect
    .poll(() => readStoredAnalyses(page))
    .toMatchObject([{sourceType: 'pdf', pageCount: 2}]);
  expect(await listTemporaryFiles(page)).toEqual([]);
});

test('shows an imported PDF in the viewer', async ({page}) => {
  await openApp(page);
  await importFile(page, await buildTextPdf(3), 'Bescheid März 100%.PDF');

  await pressButton(page, 'View your PDF');

  await expect(page.getByText('Page 1 of 3')).toBeVisible();
});

test('renders and recognizes a page without a usable text layer', async ({
  page,
}) => {
  await openApp(page);
  const requestPromise = page.waitForRequest('/analyze');

  await importFile(page, await buildPdf([buildPageText(1), 'Letzte Mahnung']));

  const {pages} = (await requestPromise).postDataJSON();
  expect(pages[0].image).toBeNull();
  expect(pages[1].text).toContain('Letzte Mahnung');
  expect(
    await sharp(Buffer.from(pages[1].image, 'base64')).metadata(),
  ).toMatchObject({format: 'jpeg', height: 1600});
});

test('saves a scan as one PDF and explains it', async ({page}) => {
  await openApp(page, {device: {sampleId: 'invoice'}});
  await pressButton(page, 'Scan document');
  await pressButton(page, 'Add page');

  await pressButton(page, 'Done');

  await expect(page.getByText('Document · Invoice')).toBeVisible({
    timeout: 60000,
  });
  await pressButton(page, 'View your scan');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  expect(await listPdfs(page)).toHaveLength(1);
  expect(await listTemporaryFiles(page)).toEqual([]);
});

test('analyzes a pending scan after a restart', async ({page}) => {
  await openApp(page, {device: {sampleId: 'invoice', isOnline: false}});
  await pressButton(page, 'Scan document');
  await pressButton(page, 'Done');
  await page.getByText('Analysis needs a connection').waitFor();

  await page.reload();
  await setDeviceState(page, {isOnline: true});
  await pressButton(page, 'Analyze');

  await expect(page.getByText('Document · Invoice')).toBeVisible();
});

test('keeps a file that waits for consent when another one is shared', async ({
  page,
}) => {
  await openApp(page, {settings: {hasConsented: false}});
  await shareFile(page, await buildTextPdf(2));
  await page.getByText('Before your first analysis').waitFor();

  await shareFile(page, '');
  await page.getByText('Before your first analysis').waitFor({state: 'hidden'});
  await pressButton(page, 'Close');
  await pressButton(page, 'Agree and continue');

  await expect(page.getByText('2 pages · saved on this phone')).toBeVisible();
});
