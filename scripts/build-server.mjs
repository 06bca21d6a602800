import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import { root } from './run.mjs';

const { dependencies } = JSON.parse(await readFile(`${root}package.json`, 'utf8'));

/** Bundles our own TypeScript, which Node 20 cannot run. Libraries stay outside, as the package's dependencies. */
export const serverBundle = {
  absWorkingDir: root,
  entryPoints: {
    csm: 'backend/console/csm.ts',
    'pglite-worker': 'backend/database/embedded/pglite-worker.ts',
    'picture-worker': 'backend/services/uploads/picture-worker.ts',
    'table-worker': 'backend/documents/read/table-worker.ts',
    'strength-worker': 'backend/services/accounts/strength-worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
  write: false,
};

/** Each file is moved into place whole, since tests that run beside this build start servers from it. */
export async function writeBundle({ outputFiles }) {
  await mkdir(`${root}dist`, { recursive: true });
  for (const { path, contents } of outputFiles) {
    if ((await readFile(path).catch(() => undefined))?.equals(contents)) continue;
    const draft = `${root}dist/.${randomUUID()}`;
    await writeFile(draft, contents, { mode: 0o755 });
    await rename(draft, path);
  }
}

export const buildServer = async () => writeBundle(await build(serverBundle));
