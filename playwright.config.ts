import {defineConfig} from '@playwright/test';
import {getLaunchOptions, PHONE_CONTEXT_OPTIONS} from './test/support/browser';

export default defineConfig({
  globalSetup: './test/support/buildPreview.ts',
  reporter: 'list',
  workers: 2,
  timeout: 150_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {name: 'screenshots', testDir: 'test/screenshots', timeout: 400_000},
  ],
});
