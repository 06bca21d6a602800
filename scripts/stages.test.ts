import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { runStages } from './stages.mjs';

async function run(stages: object[], capacity = 2) {
  const lines: string[] = [];
  const passed = await runStages(stages, { capacity, print: (text) => lines.push(text) });
  return { passed, output: lines.join('\n') };
}

test('a stage that fails or cannot start fails the run, and holds back only the stages that need it', async () => {
  const { passed, output } = await run([
    { name: 'build', command: 'echo broken >&2; exit 3' },
    { name: 'browser', command: 'true', needs: ['build'] },
    { name: 'missing', command: ['no-such-program'] },
    { name: 'lint', command: 'true' },
  ]);
  expect(passed).toBe(false);
  expect(output).toMatch(/build FAILED in \d+ s =====\nbroken/);
  expect(output).toMatch(/build +FAILED.*\nbrowser +NOT RUN\nmissing +FAILED.*\nlint +passed/);
});

test('stages run side by side, and the output of each stays together', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'csm-stages-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const meet = (own: string, other: string) => ({
    name: own,
    command: `echo ${own}1; touch ${folder}/${own}; until [ -e ${folder}/${other} ]; do sleep 0.05; done; echo ${own}2`,
  });
  const { passed, output } = await run([meet('a', 'b'), meet('b', 'a')]);
  expect(passed).toBe(true);
  expect(output).toContain('a1\na2');
  expect(output).toContain('b1\nb2');
});

test('a stage waits for room, and runs alone if it is heavier than the machine', async () => {
  const { passed, output } = await run([
    { name: 'light', command: 'true' },
    { name: 'heavy', command: 'true', weight: 8 },
  ]);
  expect(passed).toBe(true);
  expect(output).toMatch(/light passed[^]*Starting heavy/);
});
