import moment from 'moment';
import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {getTextDirection} from '../../includes/domain/languages';
import {test} from './fixtures';

const SAMPLE_IDS = [
  'payment-reminder',
  'invoice',
  'notice',
  'direct-debit',
  'suspicious-demand',
  'fine',
  'appointment',
  'contract',
  'refund',
];

/** Opens the Result of a stored sample through a notification press. */
async function openResult({app, page}, sampleId, {device, ...overrides} = {}) {
  const analysis = buildSampleAnalysis(sampleId, {
    language: app.language,
    ...overrides,
  });
  await app.open({device, analyses: [analysis]});
  await page.evaluate(analysisId => {
    window.preview.device.setState({notifications: [{id: 'open', analysisId}]});
    window.preview.services.notifications.pressNotification('open');
  }, analysis.id);
  await app.waitForText('documentResult.keyPoints');
}

for (const sampleId of SAMPLE_IDS) {
  test(`Document: ${sampleId}`, async ({app, page}) => {
    await openResult({app, page}, sampleId);
    await app.captureFullHeight(`document-${sampleId}`);
  });
}

test('Document with an excerpt and a translated reply', async ({app, page}) => {
  await openResult({app, page}, 'payment-reminder');
  // The sample is German, so a German reader gets no translation.
  if (app.language !== 'de') {
    await page.getByRole('radio').last().click();
  }
  await page.getByText(app.t('verification.verified_page')).first().click();
  await app.captureFullHeight('document-excerpt');
});

test('Document with unverified values and a missing page', async ({
  app,
  page,
}) => {
  await openResult({app, page}, 'payment-reminder', {
    text: 'Mahnung',
    details: {printedPageCount: 3},
  });
  await app.captureFullHeight('document-unverified');
});

test('Document without recognized text, past its deadline', async ({
  app,
  page,
}) => {
  await openResult({app, page}, 'fine', {
    text: '',
    now: moment().subtract(30, 'days').toDate(),
  });
  await app.captureFullHeight('document-expired');
});

test('Document in the opposite text direction', async ({app, page}) => {
  const language = getTextDirection(app.language) === 'rtl' ? 'de' : 'ar';
  await openResult({app, page}, 'notice', {language});
  await app.captureFullHeight('document-opposite-direction');
  await app.press('reminder.set');
  await app.capture('reminder-opposite-direction');
});

test('Document with a seven-digit amount', async ({app, page}) => {
  const amount = {
    label: 'Kaufpreis',
    value: 1234567.89,
    currency: 'EUR',
    quote: '1.234.567,89 €',
  };
  await openResult({app, page}, 'payment-reminder', {
    details: {amount, otherAmounts: [amount]},
  });
  await app.captureFullHeight('document-large-amount');
});

test('Document with a deadline marked as done', async ({app, page}) => {
  await openResult({app, page}, 'payment-reminder');
  await page.getByText(app.t('deadline.markDone')).click();
  await app.capture('document-done');
});

test('Reminder and Delete', async ({app, page}) => {
  await openResult({app, page}, 'payment-reminder');
  await app.press('reminder.set');
  await app.capture('reminder-sheet');
  await page.getByText(app.t('reminder.dueDate'), {exact: true}).click();
  await app.capture('reminder-date-picker');
  await app.press('common.cancel');
  await app.press('reminder.save');
  await app.capture('reminder-saved');
  await app.press('common.delete');
  await app.capture('delete-confirmation');
});

test('Reminder for two deadlines with notifications denied', async ({
  app,
  page,
}) => {
  await openResult({app, page}, 'notice', {
    device: {hasNotificationPermission: false},
  });
  await app.press('reminder.set');
  await app.press('reminder.save');
  await app.waitForText('reminder.deniedTitle');
  await app.capture('reminder-denied');
});

test('Receipt date', async ({app, page}) => {
  await openResult({app, page}, 'fine');
  await app.press('receiptDate.title');
  await app.capture('receipt-date');
});
