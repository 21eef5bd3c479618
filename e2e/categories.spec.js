import {expect, test} from '@playwright/test';
import {openApp, pressButton} from './support/app';

// Links open in a new tab, which gets an empty page in place of the real site.
test.beforeEach(({context}) =>
  context.route(/^https:/, route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  ),
);

async function photographSample(page, sampleId) {
  await openApp(page, {device: {sampleId}});
  await pressButton(page, 'Take a photo');
}

test('acceptance check 3: parcel label', async ({context, page}) => {
  await photographSample(page, 'parcel');
  await expect(
    page.getByRole('heading', {name: 'UPS', exact: true}),
  ).toBeVisible();
  await expect(page.getByText('1Z 999 AA1 01 2345 6784')).toBeVisible();
  const tabPromise = context.waitForEvent('page');

  await pressButton(page, 'Track');

  await expect(await tabPromise).toHaveURL(
    'https://www.ups.com/track?loc=en_US&tracknum=1Z999AA10123456784',
  );
});

test('acceptance check 12: medicine disclaimer', async ({page}) => {
  await photographSample(page, 'medicine');

  await expect(
    page.getByRole('button', {name: 'Ibuprofen 400 mg Found on the package'}),
  ).toBeVisible();
  await expect(
    page.getByText('Mild to moderate pain, and fever'),
  ).toBeVisible();
  await expect(page.getByText('Heartburn')).toBeVisible();
  await expect(
    page.getByRole('link', {name: 'Find the package insert'}),
  ).toBeVisible();
  await expect(
    page.getByText('This does not replace medical advice.'),
  ).toBeInViewport();
});

test('opens the definition of a highlighted term', async ({page}) => {
  await photographSample(page, 'quiz');

  await page.getByRole('link', {name: 'photosynthesis'}).click();

  await expect(page.getByText('The way plants use sunlight')).toBeInViewport();
});
