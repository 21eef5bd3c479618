import {expect, test} from '@playwright/test';
import sharp from 'sharp';
import {
  listTemporaryFiles,
  openApp,
  pickGalleryFile,
  pressButton,
  readStoredAnalyses,
} from './support/app';

async function renderTextImage(browser, text) {
  const page = await browser.newPage();
  await page.setContent(`<h1 style="font: 60px sans-serif">${text}</h1>`);
  const buffer = await page.screenshot();
  await page.close();
  return {name: 'note.png', mimeType: 'image/png', buffer};
}

test('acceptance check 2: invoice photo', async ({page}) => {
  await openApp(page, {
    device: {sampleId: 'invoice'},
    settings: {hasConsented: false},
  });

  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Agree and continue');

  await expect(page.getByText('Document · Invoice')).toBeVisible();
  await expect(page.getByText('€86.40').first()).toBeVisible();
  await expect(
    page.getByRole('heading', {name: 'Suggested reply'}),
  ).toBeVisible();
  expect(await listTemporaryFiles(page)).toEqual([]);
});

test('acceptance check 4: offline capture', async ({page}) => {
  await openApp(page, {device: {isOnline: false}});

  await pressButton(page, 'Take a photo');

  await expect(page.getByText('Analysis needs a connection')).toBeVisible();
  expect(await readStoredAnalyses(page)).toEqual([]);
});

test('acceptance check 11: camera denied', async ({browser, page}) => {
  await openApp(page, {device: {hasCameraPermission: false}});
  await expect(page.getByText('The camera is turned off')).toBeVisible();

  await pickGalleryFile(
    page,
    await renderTextImage(browser, 'The office is closed on Friday'),
  );

  await expect(page.getByText('The office is closed on Friday')).toBeVisible();
  expect(await readStoredAnalyses(page)).toMatchObject([
    {sourceType: 'gallery'},
  ]);
});

test('uploads a JPEG of 1600 px on its long side', async ({page}) => {
  await openApp(page, {device: {sampleId: 'quiz'}});
  const requestPromise = page.waitForRequest('/analyze');

  await pressButton(page, 'Take a photo');

  const [{image}] = (await requestPromise).postDataJSON().pages;
  expect(await sharp(Buffer.from(image, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  });
});

test('makes no request other than the analysis', async ({baseURL, page}) => {
  // The preview's own page, bundle, fakes and in-memory files.
  const previewUrlPrefixes = [
    `${baseURL}/app.html`,
    `${baseURL}/dev/`,
    `${baseURL}/assets`,
    'blob:',
    'data:',
  ];
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await openApp(page, {device: {sampleId: 'landmark'}});

  await pressButton(page, 'Take a photo');
  await page.getByRole('button', {name: 'Delete'}).waitFor();
  await pressButton(page, 'Back');
  for (const screenName of ['History', 'Glossary', 'Settings']) {
    await pressButton(page, screenName);
    await pressButton(page, 'Back');
  }

  const appUrls = requestUrls.filter(
    url => !previewUrlPrefixes.some(prefix => url.startsWith(prefix)),
  );
  expect(appUrls).toEqual([`${baseURL}/analyze`]);
});
