const {defineConfig} = require('@playwright/test');
const {getLaunchOptions} = require('./dev/chromium');

const PORT = process.env.E2E_PORT ?? '3100';
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 30000},
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'node -r ./dev/registerBabel.js e2e/support/startServer.js',
    cwd: __dirname,
    env: {PORT},
    url: `${baseURL}/dev/preview/index.bundle?platform=web`,
    timeout: 600000,
    reuseExistingServer: !process.env.CI,
  },
});
