import {expect, test} from '@playwright/test';
import {buildSampleAnalysis} from '../dev/sampleAnalyses';
import {openApp, pressButton} from './support/app';

const FRAME_INTERVAL_MS = 300;

test.use({reducedMotion: 'reduce'});

test('a flash message appears above the action bar', async ({page}) => {
  await openApp(page, {analyses: [buildSampleAnalysis('quiz')]});
  await pressButton(page, 'History');
  await page.getByTestId('history-row').click();

  await pressButton(page, 'Copy explanation');

  const messageBox = await page.getByRole('alert').boundingBox();
  const buttonBox = await page
    .getByRole('button', {name: 'Read aloud'})
    .boundingBox();
  expect(messageBox.y + messageBox.height).toBeLessThan(buttonBox.y);
});

test('Analyzing has no animation with reduced motion', async ({page}) => {
  await openApp(page, {device: {sampleId: 'quiz', scenario: 'slow'}});
  await pressButton(page, 'Take a photo');
  await page
    .getByRole('progressbar', {name: 'Writing your explanation'})
    .waitFor();

  await expect(async () => {
    const firstFrame = await page.screenshot();
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    expect(firstFrame.equals(await page.screenshot())).toBe(true);
  }).toPass({timeout: 15000});
});
