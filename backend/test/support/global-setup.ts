import { existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import { buildServer } from '../../../scripts/build-server.mjs';
import { startPglite } from '../../database/embedded/start-pglite';
import { EMPTY_DATABASE } from './storage';

export default async function setUp() {
  await buildServer();
  if (existsSync(EMPTY_DATABASE)) return;
  mkdirSync(dirname(EMPTY_DATABASE), { recursive: true });
  await (await startPglite(EMPTY_DATABASE)).close();
}
