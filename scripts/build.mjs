import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { build } from 'esbuild';

import { buildServer } from './build-server.mjs';
import { expoOffline, root, run } from './run.mjs';
import { unlessDone } from './stamps.mjs';

const web = join(root, 'dist/web');

/** Once here, so that the server never compresses the app per request. */
async function compress(file) {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: constants.BROTLI_MAX_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

async function buildWeb() {
  run('npm run export:web --workspace frontend', expoOffline);
  await rm(web, { recursive: true, force: true });
  await cp(join(root, 'frontend/dist'), web, { recursive: true });
  await build({
    entryPoints: [join(root, 'frontend/service-worker.ts')],
    outdir: web,
    bundle: true,
    minify: true,
  });
  const files = await readdir(web, { recursive: true });
  await Promise.all(
    files
      .filter((file) => /\.(js|css|html|ttf|wasm|svg|ico)$/.test(file))
      .map((file) => compress(join(web, file))),
  );
}

await buildServer();
await unlessDone(
  {
    stamp: 'dist/web/.built',
    sources: ['frontend', 'contract', 'scripts', 'package-lock.json'],
    extra: JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  },
  buildWeb,
);
