import { spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

import { filesOf } from './stamps.mjs';

test('nothing that a build writes counts as its source, so a second start does not build again', () => {
  const input = filesOf('frontend').join('\n');
  const { stdout } = spawnSync('git', ['check-ignore', '--stdin'], { input, encoding: 'utf8' });
  expect(stdout.split('\n').filter((file) => file && !file.startsWith('frontend/firebase/'))).toEqual([]);
});
