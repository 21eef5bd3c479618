import {expect, test} from '@playwright/test';
import {buildSampleAnalysis} from '../dev/sampleAnalyses';
import {openApp} from './support/app';
import {simulateTextScale} from './support/textScale';

test.use({viewport: {width: 320, height: 640}});

async function openResult(page, sampleId, {appLanguage, ...overrides}) {
  const analysis = buildSampleAnalysis(sampleId, {
    language: appLanguage,
    ...overrides,
  });
  await openApp(page, {analyses: [analysis], settings: {appLanguage}});
  await page.evaluate(analysisId => {
    window.preview.device.setState({notifications: [{id: 'open', analysisId}]});
    window.preview.services.notifications.pressNotification('open');
  }, analysis.id);
}

function countLines(locator) {
  return locator.evaluate(async element => {
    await document.fonts.ready;
    return Math.round(
      element.offsetHeight / parseFloat(getComputedStyle(element).lineHeight),
    );
  });
}

test('a seven-digit amount stays on one line at 200% text size', async ({
  page,
}) => {
  await simulateTextScale(page, 2);
  const amount = {
    label: 'Kaufpreis',
    value: 1234567.89,
    currency: 'EUR',
    quote: '1.234.567,89 €',
  };
  await openResult(page, 'payment-reminder', {
    appLanguage: 'de',
    details: {amount},
  });

  const figure = page.getByText('1.234.567,89');

  expect(await countLines(figure)).toBe(1);
  expect((await figure.boundingBox()).width).toBeLessThanOrEqual(254);
});

test('a German IBAN stays on one line in the Arabic app', async ({page}) => {
  await openResult(page, 'payment-reminder', {appLanguage: 'ar'});

  expect(await countLines(page.getByText('DE89 3704 0044 0532 0130 00'))).toBe(
    1,
  );
});

test('the Russian actions share one row', async ({page}) => {
  await openResult(page, 'payment-reminder', {appLanguage: 'ru'});

  const readAloudBox = await page.getByText('Слушать').boundingBox();
  const exportBox = await page
    .getByRole('button', {name: /PDF/})
    .last()
    .getByText('PDF')
    .boundingBox();

  expect(exportBox.y).toBe(readAloudBox.y);
});

test('a German ingredient reads left to right in the Arabic app', async ({
  page,
}) => {
  await openResult(page, 'medicine', {appLanguage: 'ar', language: 'de'});

  const nameBox = await page
    .getByText('Ibuprofen', {exact: true})
    .last()
    .boundingBox();
  const strengthBox = await page
    .getByText('400 mg', {exact: true})
    .boundingBox();

  expect(nameBox.x).toBeLessThan(strengthBox.x);
});
