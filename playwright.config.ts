import { defineConfig } from '@playwright/test';

import { chromiumArgs, findChromium } from './e2e/support/chromium';
import { phone } from './e2e/support/viewports';
import { browsers } from './scripts/cores.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.test.ts',
  globalSetup: './backend/test/support/global-setup.ts',
  // Each worker runs servers of its own.
  workers: Number(process.env.E2E_WORKERS ?? browsers),
  forbidOnly: true,
  reporter: 'list',
  // Limits for a hung test, not for a slow one: a busy two-core machine must pass.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: phone,
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: chromiumArgs },
  },
});
