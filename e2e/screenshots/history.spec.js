import moment from 'moment';
import {buildSampleAnalysis} from '../../dev/sampleAnalyses';
import {getTextDirection} from '../../includes/domain/languages';
import {swipeRow} from '../support/swipeRow';
import {test} from './fixtures';

const AGE_IN_DAYS_BY_SAMPLE = {
  'payment-reminder': 0,
  parcel: 0,
  medicine: 1,
  landmark: 2,
  nature: 2,
  refund: 2,
  'suspicious-demand': 3,
  'direct-debit': 3,
  notice: 4,
  quiz: 5,
  invoice: 40,
  wine: 41,
  unknown: 41,
};

function buildHistory(language) {
  return Object.entries(AGE_IN_DAYS_BY_SAMPLE).map(([sampleId, days], index) =>
    buildSampleAnalysis(sampleId, {
      language,
      now: moment().subtract({days, seconds: index}).toDate(),
    }),
  );
}

async function openScreen(app, key, options) {
  await app.open({analyses: buildHistory(app.language), ...options});
  await app.press(key);
}

test('History', async ({app, page}) => {
  await openScreen(app, 'home.history');
  await app.capture('history');
  await app.captureFullHeight('history-full');
  await swipeRow(
    page.getByTestId('history-row').first(),
    getTextDirection(app.language),
  );
  await app.capture('history-swiped');
  await app.press('common.delete');
  await app.capture('history-delete');
});

test('History search', async ({app, page}) => {
  await openScreen(app, 'home.history');
  await page.getByRole('searchbox').fill('betrag');
  await app.capture('history-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await app.capture('history-no-match');
});

test('History filters', async ({app, page}) => {
  await openScreen(app, 'home.history');
  await page.getByRole('checkbox').click();
  await app.capture('history-open-deadline');
  await page.getByRole('checkbox').click();
  await app.press('history.filter.month');
  await app.capture('history-month-sheet');
  await page.getByRole('radio').last().click();
  await app.capture('history-month');
  await app.press('history.filter.category');
  await app.capture('history-category-sheet');
});

test('History and Glossary without analyses', async ({app}) => {
  await openScreen(app, 'home.history', {analyses: []});
  await app.capture('history-empty');
  await app.press('common.back');
  await app.press('home.glossary');
  await app.capture('glossary-empty');
});

test('History while loading', async ({app}) => {
  await openScreen(app, 'home.history', {device: {storageReadDelayMs: 60000}});
  await app.capture('history-loading');
});

test('History after a failed load', async ({app}) => {
  await openScreen(app, 'home.history', {device: {isKeyListingFailing: true}});
  await app.capture('history-load-failed');
});

test('History with an unreadable record and an unverified value', async ({
  app,
}) => {
  await openScreen(app, 'home.history', {
    analyses: [
      buildSampleAnalysis('invoice', {text: 'Rechnung über 36,40 EUR'}),
      {...buildSampleAnalysis('wine'), bodyJson: '{'},
    ],
  });
  await app.capture('history-unreadable');
});

test('Glossary', async ({app, page}) => {
  await openScreen(app, 'home.glossary');
  await app.capture('glossary');
  await page.getByRole('searchbox').fill('mahn');
  await app.capture('glossary-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await app.capture('glossary-no-match');
});
