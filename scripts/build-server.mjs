import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

import { root } from './run.mjs';

/** Bundles our own TypeScript, which Node 20 cannot run. Libraries stay outside, as the package's dependencies. */
export async function buildServer() {
  const { dependencies } = JSON.parse(await readFile(`${root}package.json`, 'utf8'));
  await build({
    absWorkingDir: root,
    entryPoints: {
      csm: 'backend/console/csm.ts',
      'pglite-worker': 'backend/database/embedded/pglite-worker.ts',
      'strength-worker': 'backend/services/accounts/strength-worker.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
