import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { phone } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.test.ts',
  globalSetup: './backend/test/support/global-setup.ts',
  // Each worker runs servers of its own.
  workers: Number(process.env.E2E_WORKERS ?? Math.max(2, availableParallelism() - 1)),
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
    // A graphics card that is emulated costs more than drawing without one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
