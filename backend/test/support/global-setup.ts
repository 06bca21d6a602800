import { existsSync } from 'node:fs';

import { buildServer } from '../../../scripts/build-server.mjs';
import { QUICK_START } from '../../../scripts/node-flags.mjs';
import { EMPTY_DATABASE } from './storage';
import { exclusively } from './templates';

export default async function setUp() {
  process.env.TEST_NODE_FLAGS = QUICK_START.join(' ');
  await buildServer();
  await exclusively(EMPTY_DATABASE, async () => {
    if (existsSync(EMPTY_DATABASE)) return;
    const { startPglite } = await import('../../database/embedded/start-pglite');
    await (await startPglite(EMPTY_DATABASE)).close();
  });
}
