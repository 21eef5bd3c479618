import {expect, test} from '@playwright/test';
import moment from 'moment';
import {
  getDeviceState,
  openApp,
  pressButton,
  readStoredAnalyses,
} from './support/app';

/** Photographs a letter that is due in 10 days and saves a 3-day reminder. */
async function scheduleReminder(page) {
  await openApp(page, {
    device: {sampleId: 'payment-reminder'},
    settings: {defaultLeadDays: 1},
  });
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Set reminder');
  await page.getByRole('radio', {name: '3 days'}).click();
  await pressButton(page, 'Save reminder');
  await page.getByText('Reminder saved').waitFor();
}

test('acceptance check 5: deadline reminder', async ({page}) => {
  await scheduleReminder(page);

  const expectedTime = moment().add(7, 'days').startOf('day').hour(9);
  expect((await getDeviceState(page)).notifications).toMatchObject([
    {timestamp: expectedTime.valueOf()},
  ]);
  expect(await readStoredAnalyses(page)).toMatchObject([
    {deadlines: [{state: 'scheduled'}]},
  ]);
});

test('acceptance check 9: delete', async ({page}) => {
  await scheduleReminder(page);

  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await page.getByText('Analysis deleted').waitFor();
  await pressButton(page, 'History');

  await expect(page.getByText('No analyses yet')).toBeVisible();
  expect(await readStoredAnalyses(page)).toEqual([]);
  expect((await getDeviceState(page)).notifications).toEqual([]);
});

test('opens the Result from a notification after a restart', async ({page}) => {
  await scheduleReminder(page);
  await page.reload();
  await page.waitForFunction(
    () => window.preview?.device.getState().notifications.length === 1,
  );

  await page.evaluate(() => {
    const {device, services} = window.preview;
    services.notifications.pressNotification(
      device.getState().notifications[0].id,
    );
  });

  await expect(
    page.getByRole('heading', {name: 'Your electricity bill is overdue'}),
  ).toBeVisible();
});
