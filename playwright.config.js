const {defineConfig} = require('@playwright/test');
const {
  getLaunchOptions,
  PHONE_INSETS,
  PHONE_OPTIONS,
} = require('./e2e/support/browser');

// Workers inherit the value, so simultaneous runs keep separate directories.
process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './e2e/support/globalSetup.js',
  // The tests of a run share one database. Only screenshots use more workers.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: {timeout: 20000},
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    locale: PHONE_OPTIONS.locale,
    timezoneId: PHONE_OPTIONS.timezoneId,
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'app', testMatch: /e2e\/[^/]+\.spec\.js$/, use: PHONE_OPTIONS},
    {name: 'console', testDir: 'e2e/console'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: {
        ...PHONE_OPTIONS,
        deviceScaleFactor: 2,
        safeAreaInsets: PHONE_INSETS,
      },
    },
  ],
});
