import {test as baseTest, expect} from '@playwright/test';
import {createI18n} from '../../includes/locales';
import {getByVisibleText, openApp, pressButton} from '../support/app';
import {listLayoutProblems} from '../support/layoutProblems';
import {simulateTextScale} from '../support/textScale';

const ANIMATION_DURATION_MS = 900;

// Deprecation notices that the libraries cause on react-native-web.
const LIBRARY_WARNING =
  /props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver/;

/** Returns the largest height by which a scroll view's content exceeds it. */
function measureOverflowHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(
    0,
    ...scrollViews.map(element => element.scrollHeight - element.clientHeight),
  );
}

/** `app` drives the preview in the project's language; `press` takes a translation key. */
export const test = baseTest.extend({
  language: ['en', {option: true}],
  textScale: [1, {option: true}],

  app: async ({page, language, textScale, viewport}, runTest, {project}) => {
    if (textScale !== 1) {
      await simulateTextScale(page, textScale);
    }
    const {t} = createI18n(language);
    const consoleProblems = [];
    page.on('pageerror', error => consoleProblems.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !LIBRARY_WARNING.test(message.text())
      ) {
        consoleProblems.push(message.text());
      }
    });

    async function capture(name) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({path: `screenshots/${project.name}/${name}.png`});
      for (const problem of await listLayoutProblems(page)) {
        console.warn(`${project.name}/${name}: ${problem}`);
      }
    }

    async function captureFullHeight(name) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const overflowHeight = await page.evaluate(measureOverflowHeight);
      await page.setViewportSize({
        ...viewport,
        height: viewport.height + overflowHeight,
      });
      await capture(name);
      await page.setViewportSize(viewport);
    }

    await runTest({
      t,
      language,
      capture,
      captureFullHeight,
      open: options =>
        openApp(page, {
          ...options,
          settings: {appLanguage: language, ...options?.settings},
        }),
      press: (key, values) => pressButton(page, t(key, values)),
      waitForText: (key, values) =>
        getByVisibleText(page, t(key, values)).first().waitFor(),
    });

    expect(consoleProblems).toEqual([]);
  },
});
