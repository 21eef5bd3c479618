import fs from 'node:fs/promises';
import {PDFDict, PDFDocument, PDFName} from '@cantoo/pdf-lib';
import {expect, test} from '@playwright/test';
import {buildSampleAnalysis} from '../dev/sampleAnalyses';
import {getDeviceState, openApp, pressButton} from './support/app';

const ACTION_NAMES = [
  'Read aloud',
  'Copy explanation',
  'Share explanation',
  'Export PDF',
];

async function openResult(page, {device, ...overrides} = {}) {
  const analysis = buildSampleAnalysis('payment-reminder', overrides);
  await openApp(page, {device, analyses: [analysis]});
  await pressButton(page, 'History');
  await page.getByText(analysis.title).click();
}

async function downloadPdf(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export PDF');
  const download = await downloadPromise;
  return PDFDocument.load(await fs.readFile(await download.path()));
}

function listEmbeddedFonts(pdfDocument) {
  const fontNames = pdfDocument.context
    .enumerateIndirectObjects()
    .map(
      ([, object]) =>
        object instanceof PDFDict && object.get(PDFName.of('FontName')),
    )
    .filter(Boolean)
    .map(subsetName => subsetName.decodeText().split('+')[1]);
  return [...new Set(fontNames)].sort();
}

test('acceptance check 7: read aloud', async ({page}) => {
  await openResult(page, {language: 'de'});

  await pressButton(page, 'Read aloud');

  expect(await getDeviceState(page)).toMatchObject({
    isSpeaking: true,
    utterances: [{language: 'de', text: expect.stringContaining('148,20')}],
  });

  await pressButton(page, 'Stop');

  expect(await getDeviceState(page)).toMatchObject({isSpeaking: false});
});

test('a tap on the disabled Read aloud shows its tooltip', async ({page}) => {
  await openResult(page, {device: {hasVoices: false}});
  await page.getByRole('button', {name: /no voice/}).hover();

  // Playwright refuses a normal click on a disabled element.
  await page
    .getByRole('button', {name: 'Read aloud', disabled: true})
    .click({force: true});

  await expect(page.getByRole('tooltip')).toHaveText(
    'Your phone has no voice for this language.',
  );
});

test("Copy writes the browser's clipboard", async ({context, page}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openResult(page);

  await pressButton(page, 'Copy explanation');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('You pay: €148.20');
});

test('Share shows the shared text', async ({page}) => {
  await openResult(page);

  await pressButton(page, 'Share explanation');

  await expect(page.getByLabel('Shared text')).toHaveValue(/You pay: €148\.20/);
});

test('Export PDF downloads A4 pages', async ({page}) => {
  await openResult(page);

  const {width, height} = (await downloadPdf(page)).getPage(0).getSize();

  expect([Math.floor(width), Math.floor(height)]).toEqual([595, 842]);
});

test('an exported title with markup stays text', async ({page}) => {
  await openResult(page, {reply: {title: '</title><img src=x>'}});

  expect((await downloadPdf(page)).getTitle()).toBe('</title><img src=x>');
});

test("an Arabic export uses the app's fonts and no others", async ({page}) => {
  await openResult(page, {language: 'ar'});

  expect(listEmbeddedFonts(await downloadPdf(page))).toEqual([
    'Inter-Regular',
    'Vazirmatn-Bold',
    'Vazirmatn-Regular',
    'Vazirmatn-SemiBold',
  ]);
});

test('every action fits at 320 points, above the home indicator', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await openResult(page);

  for (const name of ACTION_NAMES) {
    const {x, y, width, height} = await page
      .getByRole('button', {name})
      .boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
    expect(x + width).toBeLessThanOrEqual(320);
    expect(y + height).toBeLessThanOrEqual(616);
  }
});
