import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    // Faster than an imitated graphics card.
    launchOptions: chromiumOptions('--disable-gpu'),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
