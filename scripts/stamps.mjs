import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './run.mjs';

const NOT_SOURCE = /^(node_modules|dist|generated|test|ios|android|\..*)$|\.test\.|\.tsbuildinfo$/;

export function filesOf(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  const names = readdirSync(join(root, path)).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesOf(join(path, name)));
}

export function hashOf(sources, extra) {
  const hash = createHash('sha256').update(extra);
  for (const file of sources.flatMap(filesOf)) hash.update(file).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}

/** Does `work` unless the stamp file shows that it was done for these very sources. */
export async function unlessDone({ stamp, sources, extra = '' }, work) {
  const file = join(root, stamp);
  const hash = hashOf(sources, extra);
  if (existsSync(file) && readFileSync(file, 'utf8') === hash) return;
  await work();
  writeFileSync(file, hash);
}
