import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { eventually } from './eventually';

const CSM = join(process.cwd(), 'dist/csm.js');

/** Runs the built `csm` command with only these settings. */
export function runCsm(args: string[], env: Record<string, string>, csm = CSM) {
  // Set by the test runners, and not by the benchmarks.
  const flags = process.env.TEST_NODE_FLAGS?.split(' ') ?? [];
  const child = spawn(process.execPath, [...flags, csm, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  const printed = { output: '' };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (printed.output += chunk));
  const exited = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    output: printed.output,
  }));
  return { child, printed, exited };
}

/** A server in a process of its own, once it is ready. */
export async function spawnServer(mode: 'demo' | 'serve', env: Record<string, string>, csm = CSM) {
  const { child, printed, exited } = runCsm([mode], env, csm);
  const url = await eventually(
    `csm ${mode} to start`,
    () => {
      if (child.exitCode !== null) throw new Error(`csm ${mode} ended: ${printed.output}`);
      return /is ready at (\S+)/.exec(printed.output)?.[1];
    },
    120_000,
  );
  return {
    url,
    pid: child.pid!,
    printed,
    exited,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
