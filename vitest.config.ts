import { defineConfig } from 'vitest/config';

import { QUICK_START } from './scripts/node-flags.mjs';

export default defineConfig({
  test: {
    include: ['{backend,contract,scripts}/**/*.test.ts'],
    globalSetup: 'backend/test/support/global-setup.ts',
    // The default would leave one of two cores idle.
    maxWorkers: '75%',
    // A worker loads the server's modules once, for all its files. So no test may use `vi.mock`.
    isolate: false,
    execArgv: QUICK_START,
    experimental: { fsModuleCache: true },
    // Limits for a hung test, not for a slow one: a busy two-core machine must pass.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
