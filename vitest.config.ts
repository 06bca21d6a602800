import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contract,scripts}/**/*.test.ts'],
    globalSetup: 'backend/test/support/global-setup.ts',
    // The default would leave one of two cores idle.
    maxWorkers: '75%',
    // Limits for a hung test, not for a slow one: a busy two-core machine must pass.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
