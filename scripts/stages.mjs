import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

import { cores } from './cores.mjs';
import { root } from './run.mjs';

const HEARTBEAT_MS = 60_000;

// Compilers and test runners make much short-lived garbage, and with more room they collect it less often.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const secondsSince = (start) => `${Math.round((Date.now() - start) / 1000)} s`;

function launch({ command, cwd = '.' }) {
  const PATH = [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const [program, ...args] = [command].flat();
  const child = spawn(program, args, {
    cwd: join(root, cwd),
    shell: typeof command === 'string',
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, PATH, NODE_OPTIONS },
    // In a process group of its own, so that all that it starts can be interrupted with it.
    detached: true,
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  return { child, output };
}

/**
 * Runs stages side by side, prints each one's output in one piece when it ends, and says whether all passed.
 *
 * A stage is `{ name, command, cwd, needs, weight }`. Its command is a shell line or a list of words. It starts
 * once the stages that it `needs` have passed and its `weight`, the cores that it keeps busy, fits in `capacity`.
 * None passes an earlier one that waits for room.
 * Every stage waits now and then, so the default capacity is one more than there are cores.
 */
export async function runStages(stages, { capacity = cores + 1, print = console.log } = {}) {
  const begin = Date.now();
  const results = new Map();
  const running = new Map();
  let interrupted = false;

  function start(stage) {
    print(`Starting ${stage.name}`);
    const since = Date.now();
    const { child, output } = launch(stage);
    const ended = once(child, 'close')
      .catch((error) => [output.push(Buffer.from(error.message))])
      .then(([code]) => {
        const result = { passed: code === 0, time: secondsSince(since) };
        print(`\n===== ${stage.name} ${result.passed ? 'passed' : 'FAILED'} in ${result.time} =====`);
        print(Buffer.concat(output).toString().trimEnd());
        results.set(stage.name, result);
        running.delete(stage.name);
      });
    running.set(stage.name, { child, ended, weight: stage.weight ?? 1 });
  }

  function startWhatFits() {
    for (const stage of stages) {
      const { name, needs = [], weight = 1 } = stage;
      if (results.has(name) || running.has(name) || !needs.every((need) => results.get(need)?.passed))
        continue;
      const load = [...running.values()].reduce((sum, other) => sum + other.weight, 0);
      if (load > 0 && load + weight > capacity) return;
      start(stage);
    }
  }

  function interrupt() {
    interrupted = true;
    for (const { child } of running.values()) {
      try {
        process.kill(-child.pid, 'SIGINT');
      } catch {
        child.kill('SIGINT');
      }
    }
  }

  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  for (const signal of signals) process.on(signal, interrupt);
  const heartbeat = setInterval(
    () => print(`After ${secondsSince(begin)}, running: ${[...running.keys()].join(', ')}`),
    HEARTBEAT_MS,
  );
  for (startWhatFits(); running.size > 0;) {
    await Promise.race([...running.values()].map(({ ended }) => ended));
    if (!interrupted) startWhatFits();
  }
  clearInterval(heartbeat);
  for (const signal of signals) process.off(signal, interrupt);

  print(`\n===== ${secondsSince(begin)} in all, on ${cores} cores =====`);
  for (const { name } of stages) {
    const result = results.get(name);
    const verdict = result ? `${result.passed ? 'passed' : 'FAILED'} ${result.time.padStart(7)}` : 'NOT RUN';
    print(`${name.padEnd(22)}${verdict}`);
  }
  return stages.every(({ name }) => results.get(name)?.passed);
}
