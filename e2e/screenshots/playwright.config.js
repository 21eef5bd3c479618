const {defineConfig} = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const DEFAULT_PROJECTS = [
  {name: 'light', use: {language: 'en'}},
  {name: 'dark', use: {language: 'en', colorScheme: 'dark'}},
  {name: 'arabic', use: {language: 'ar'}},
];

// NARROW_LANGUAGES=de,hi captures those languages on the smallest supported phone.
const narrowProjects = process.env.NARROW_LANGUAGES?.split(',').map(
  language => ({
    name: `${language}-320`,
    use: {language, viewport: {width: 320, height: 640}},
  }),
);

// TEXT_SCALE=2 simulates the system's 200% text size, in `<project>-text-200`.
const textScale = Number(process.env.TEXT_SCALE ?? 1);

function applyTextScale(project) {
  if (textScale === 1) {
    return project;
  }
  return {
    name: `${project.name}-text-${textScale * 100}`,
    use: {...project.use, textScale},
  };
}

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  projects: (narrowProjects ?? DEFAULT_PROJECTS).map(applyTextScale),
});
