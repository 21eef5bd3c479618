import {expect, test} from '@playwright/test';
import {buildSampleAnalysis, buildSampleHistory} from '../dev/sampleAnalyses';
import {getTextDirection} from '../includes/domain/languages';
import {createI18n} from '../includes/locales';
import {
  getDeviceState,
  openApp,
  pressButton,
  readStoredAnalyses,
} from './support/app';
import {swipeRow} from './support/swipeRow';

const REMINDER_TITLE = 'Your electricity bill is overdue';

function buildAnalyses() {
  return ['payment-reminder', 'parcel', 'wine'].map(sampleId =>
    buildSampleAnalysis(sampleId),
  );
}

async function countNotifications(page) {
  return (await getDeviceState(page)).notifications.length;
}

test('acceptance check 1: empty history', async ({page}) => {
  await openApp(page);

  await pressButton(page, 'History');

  await expect(
    page.getByText('No analyses yet — take your first photo.'),
  ).toBeVisible();
  await expect(page.getByRole('img', {name: /: 0 analyses$/})).toBeVisible();
  await expect(page.getByRole('img', {name: /: 0$/})).toHaveCount(7);
});

test('acceptance check 8: search', async ({page}) => {
  await openApp(page, {analyses: buildAnalyses()});
  await pressButton(page, 'History');
  const rows = page.getByTestId('history-row');
  await expect(rows).toHaveCount(3);

  await page.getByRole('searchbox').pressSequentially('Mahnung');

  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(REMINDER_TITLE);
});

for (const language of ['en', 'ar']) {
  const {t} = createI18n(language);
  const direction = getTextDirection(language);

  test.describe(direction, () => {
    test('acceptance check 9: delete by swiping', async ({page}) => {
      await openApp(page, {
        analyses: buildAnalyses(),
        settings: {appLanguage: language},
      });
      await pressButton(page, t('home.history'));
      await pressButton(page, REMINDER_TITLE);
      await page
        .getByRole('button', {name: t('reminder.set')})
        .first()
        .click();
      await pressButton(page, t('reminder.save'));
      await expect.poll(() => countNotifications(page)).toBe(1);
      await pressButton(page, t('common.back'));
      const row = page.getByRole('button', {name: REMINDER_TITLE});

      await swipeRow(row, direction);
      await pressButton(page, t('common.delete'));
      await page
        .getByRole('dialog')
        .getByRole('button', {name: t('common.delete')})
        .click();

      await expect(page.getByTestId('history-row')).toHaveCount(2);
      await expect(row).toHaveCount(0);
      await expect.poll(() => countNotifications(page)).toBe(0);
    });
  });
}

test('swiping a row closes the one that was open', async ({page}) => {
  await openApp(page, {analyses: buildAnalyses()});
  await pressButton(page, 'History');
  const rows = page.getByTestId('history-row');

  await swipeRow(rows.first(), 'ltr');
  await swipeRow(rows.last(), 'ltr');

  await expect(rows.first()).toBeInViewport({ratio: 0.99});
  await expect(page.getByRole('button', {name: 'Delete'})).toHaveCount(1);
});

test('a search in a scrolled list starts at its newest match', async ({
  page,
}) => {
  await openApp(page, {analyses: buildSampleHistory({count: 200})});
  await pressButton(page, 'History');
  await page.getByTestId('history-row').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByRole('checkbox')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('Riesling');

  await expect(page.getByText(/analyses found/)).toBeInViewport();
});

test('a new analysis opens from History after a restart', async ({page}) => {
  await openApp(page);
  await pressButton(page, 'Take a photo');
  await expect.poll(() => readStoredAnalyses(page)).toHaveLength(1);

  await page.reload();
  await pressButton(page, 'History');
  await pressButton(page, REMINDER_TITLE);

  await expect(page.getByText('Document · Payment reminder')).toBeVisible();
});
