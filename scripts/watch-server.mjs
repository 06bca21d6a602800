import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, watch } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { context } from 'esbuild';

import { serverBundle, writeBundle } from './build-server.mjs';
import { QUICK_START } from './node-flags.mjs';
import { root } from './run.mjs';

/** An editor saves in several steps, and a checkout changes many files. */
const QUIET_MS = 50;

/** A process that loads the libraries now, which is half of a start, and runs the demo when told to. */
function standBy(env, libraries) {
  const child = fork(join(root, 'scripts/standby-server.mjs'), libraries, {
    env,
    execArgv: [...QUICK_START, '--enable-source-maps'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const ended = once(child, 'exit');
  return {
    /** Settles when the server is ready, or has failed to start. */
    start(print) {
      const lines = createInterface(child.stdout).on('line', print);
      const ready = new Promise((resolve) =>
        lines.on('line', (line) => /is ready at/.test(line) && resolve(true)),
      );
      child.send('start', () => undefined);
      return Promise.race([ready, ended.then(() => false)]);
    },
    stop() {
      child.kill();
      return ended;
    },
  };
}

const librariesOf = ({ metafile }) => [
  ...new Set(
    metafile.outputs['dist/csm.js'].imports
      .filter(({ kind }) => kind === 'import-statement')
      .map(({ path }) => path),
  ),
];

/** Runs the demo with these settings, and starts it again whenever a save changes its bundle. */
export async function watchServer(env) {
  // The server warns if the web build's folder is missing, although Metro stands in for it here.
  mkdirSync(join(root, 'dist/web'), { recursive: true });
  const bundler = await context({ ...serverBundle, metafile: true, sourcemap: 'inline' });
  let server, next, runningCode, timer;
  let [welcomed, stopped] = [false, false];

  async function restart() {
    const since = Date.now();
    // esbuild prints its errors, and the server that runs stays.
    const bundle = await bundler.rebuild().catch(() => undefined);
    const code = bundle?.outputFiles.map(({ hash }) => hash).join();
    if (!bundle || code === runningCode || stopped) return;
    await Promise.all([server?.stop(), writeBundle(bundle)]);
    server = next ?? standBy(env, []);
    // After the first start, only the log: its lines are JSON.
    const again = welcomed;
    const ready = await server.start((line) => (!again || line.startsWith('{')) && console.log(line));
    if (!ready) console.error('The server did not start. Save a change to try again.');
    else if (again) console.log(`The server restarted in ${Date.now() - since} ms.`);
    welcomed ||= ready;
    runningCode = ready ? code : undefined;
    next = standBy(env, librariesOf(bundle));
  }

  let settled = restart();
  // esbuild's own watch mode polls, and can take two seconds to notice a save.
  const watchers = ['backend', 'contract'].map((folder) =>
    watch(join(root, folder), { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(() => (settled = settled.then(restart)), QUIET_MS);
    }),
  );

  return {
    settled: () => settled,
    async stop() {
      stopped = true;
      for (const watcher of watchers) watcher.close();
      await settled;
      await Promise.all([server?.stop(), next?.stop(), bundler.dispose()]);
    },
  };
}
