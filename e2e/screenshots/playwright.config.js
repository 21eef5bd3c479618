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

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  projects: narrowProjects ?? DEFAULT_PROJECTS,
});
