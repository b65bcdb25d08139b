import {defineConfig} from '@playwright/test';

import {chromiumOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  tsconfig: 'tsconfig.json',
  globalSetup: './test/support/buildPreview.ts',
  fullyParallel: true,
  // More than one a core, since a journey spends much of its time waiting for sync and animations.
  workers: '150%',
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 360, height: 640},
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
