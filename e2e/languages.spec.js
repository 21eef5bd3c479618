import {expect, test} from '@playwright/test';
import {createI18n} from '../includes/locales';
import {getByVisibleText, openApp, pressButton} from './support/app';

const {t} = createI18n('ar');

function getButtonBox(page, name) {
  return page.getByRole('button', {name, exact: true}).boundingBox();
}

test('acceptance check 6: Arabic interface', async ({page}) => {
  await openApp(page, {settings: {appLanguage: 'ar'}});

  await pressButton(page, t('common.takePhoto'));

  const summary = getByVisibleText(page, 'فاتورتك الأخيرة لم تُدفع بعد');
  await expect(summary).toHaveCSS('direction', 'rtl');
  expect((await getButtonBox(page, t('common.back'))).x).toBeGreaterThan(300);
});

test('the first launch on an Arabic system mirrors Home after an announced restart', async ({
  page,
}) => {
  await openApp(page, {device: {systemLocale: 'ar-EG'}});
  await expect(getByVisibleText(page, t('layoutRestart.title'))).toBeVisible();

  await pressButton(page, t('layoutRestart.confirm'));

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect((await getButtonBox(page, t('home.settings'))).x).toBeLessThan(50);
});
