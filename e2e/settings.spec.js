import {expect, test} from '@playwright/test';
import {buildSampleAnalysis} from '../dev/sampleAnalyses';
import {createI18n} from '../includes/locales';
import {getDeviceState, openApp, pressButton} from './support/app';

const translateArabic = createI18n('ar').t;

/** Returns the visible characters of a single-line element from left to right. */
function getVisualOrder(element) {
  const characters = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const {0: character, index} of node.data.matchAll(/\P{Cf}/gu)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      characters.push({character, x: range.getBoundingClientRect().x});
    }
  }
  return characters
    .sort((first, second) => first.x - second.x)
    .map(({character}) => character)
    .join('');
}

function getAlignedEdge(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  const textBox = range.getBoundingClientRect();
  const elementBox = element.getBoundingClientRect();
  return textBox.left - elementBox.left < elementBox.right - textBox.right
    ? 'left'
    : 'right';
}

/** Opens a Result and returns its summary, which must contain `DHL`. */
async function openSummary(
  page,
  {summary, language = 'ar', appLanguage = 'ar', glossaryTerms = []},
) {
  const analysis = buildSampleAnalysis('wine', {
    language,
    reply: {title: 'Sample', summary, glossaryTerms},
  });
  await openApp(page, {analyses: [analysis], settings: {appLanguage}});
  await pressButton(page, createI18n(appLanguage).t('home.history'));
  await page.getByText('Sample').click();
  await page.getByRole('heading', {name: 'Sample'}).first().waitFor();
  return page.locator('div[dir=auto]', {hasText: 'DHL'}).last();
}

test('Arabic mirrors the layout after one announced restart', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Language: System (English)');
  await page.getByRole('radio', {name: 'العربية'}).click();

  await pressButton(page, translateArabic('layoutRestart.confirm'));

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await pressButton(page, translateArabic('home.settings'));
  const backButton = page.getByRole('button', {
    name: translateArabic('common.back'),
    exact: true,
  });
  expect((await backButton.boundingBox()).x).toBeGreaterThan(300);
});

test('the voice sample uses the settings of an earlier launch', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Read faster');
  await pressButton(page, 'Voice: Default');
  await page.getByRole('radio', {name: 'Voice 2'}).click();
  await pressButton(page, 'Stop');

  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Voice: Voice 2');
  await pressButton(page, 'Play a sample');

  expect((await getDeviceState(page)).utterances).toMatchObject([
    {voiceId: 'en-standard', rate: 1.25},
  ]);
});

for (const value of [
  '030 5555 1234',
  '+49 (0)30 5555-1234',
  '123/456-789',
  'DE89 3704 0044 0532',
  '4471-KD 0926',
  '-1.471,20 €',
]) {
  test(`${value} keeps its order inside Arabic text`, async ({page}) => {
    const summary = await openSummary(page, {summary: `DHL رقم ${value}.`});

    expect(await summary.evaluate(getVisualOrder)).toBe(`.${value} مقر DHL`);
  });
}

test('a reference keeps its order around a glossary term', async ({page}) => {
  const summary = await openSummary(page, {
    summary: 'DHL رقم 12 34 SGB 56-78.',
    glossaryTerms: [{term: 'SGB', definition: 'قانون'}],
  });

  await expect(summary.getByText('SGB', {exact: true})).toBeVisible();
  expect(await summary.evaluate(getVisualOrder)).toBe(
    '.12 34 SGB 56-78 مقر DHL',
  );
});

for (const {expectedEdge, ...options} of [
  {
    summary: 'DHL kommt.',
    language: 'de',
    appLanguage: 'ar',
    expectedEdge: 'left',
  },
  {
    summary: 'DHL هنا.',
    language: 'ar',
    appLanguage: 'en',
    expectedEdge: 'right',
  },
]) {
  test(`a result in ${options.language} aligns ${expectedEdge} in the ${options.appLanguage} interface`, async ({
    page,
  }) => {
    const summary = await openSummary(page, options);

    expect(await summary.evaluate(getAlignedEdge)).toBe(expectedEdge);
  });
}
