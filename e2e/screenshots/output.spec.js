import {test} from './fixtures';

async function openResult(app, device) {
  await app.open({device});
  await app.press('common.takePhoto');
  await app.waitForText('resultActions.readAloud');
}

test('Action bar', async ({app}) => {
  await openResult(app);
  await app.capture('actions');
  await app.press('resultActions.copy');
  await app.capture('actions-copied');
});

test('Reply versions', async ({app, language, page}) => {
  await openResult(app);
  await page
    .getByRole('heading', {name: app.t('suggestedReply.title')})
    .scrollIntoViewIfNeeded();
  // The sample letter is German, so its reply has one version in German.
  if (language !== 'de') {
    await page.getByRole('radio').last().click();
  }
  await app.capture('reply-translation');
});

test('Action bar while reading and exporting', async ({app, page}) => {
  // The request stays pending.
  await page.route('/dev/print-pdf', () => {});
  await openResult(app, {sampleId: 'wine'});
  await app.press('resultActions.readAloud');
  await app.press('resultActions.exportPdf');
  await app.capture('actions-busy');
});

test('Action bar without a voice', async ({app}) => {
  await openResult(app, {hasVoices: false});
  await app.press('speech.unavailable');
  await app.capture('actions-no-voice');
});

test('Action bar after a failed export', async ({app, page}) => {
  await openResult(app);
  await page.evaluate(() => {
    window.preview.services.pdfPrinter.printPdf = () =>
      Promise.reject(new Error('printing failed'));
  });
  await app.press('resultActions.exportPdf');
  await app.capture('actions-export-failed');
});
