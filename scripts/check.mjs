// Usage: check.mjs [COMMIT]. Lint, types and the nearest tests, for what differs from COMMIT or else from main.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { half } from './cores.mjs';
import { relatedTests } from './related-tests.mjs';
import { root } from './run.mjs';
import { runStages } from './stages.mjs';

await import('./install.mjs');
process.chdir(root);

const git = (...args) =>
  execFileSync('git', args, { encoding: 'utf8' })
    .split(/[\0\n]/)
    .filter(Boolean);

const [base] = process.argv[2]
  ? [process.argv[2]]
  : git('merge-base', 'HEAD', git('branch', '--list', 'main').length > 0 ? 'main' : 'HEAD');
const untracked = git('ls-files', '-z', '--others', '--exclude-standard');
const touched = [...git('diff', '-z', '--name-only', '--no-renames', base, '--'), ...untracked];
const changed = touched.filter(existsSync);
const related = relatedTests(changed, [...git('ls-files', '-z'), ...untracked].filter(existsSync));

const leftOut = [];

/** The changed test files that match, and then the nearest others up to the limit. */
function nearestTests(pattern, limit) {
  const tests = related.filter((file) => pattern.test(file));
  const chosen = tests.filter((file, rank) => rank < limit || changed.includes(file));
  leftOut.push(...tests.filter((file) => !chosen.includes(file)));
  return chosen;
}

const onFiles = (files, stage) => files.length > 0 && { ...stage, command: [...stage.command, ...files] };
const typesOf = (name, project, pattern) =>
  touched.some((file) => pattern.test(file)) && { name, command: ['tsc', '-p', project] };
const browserTests = nearestTests(/^e2e\//, 0);

const stages = [
  onFiles(nearestTests(/^(backend|contract|scripts)\//, 2 * half), {
    name: 'api',
    command: ['vitest', 'run', `--maxWorkers=${half}`],
    weight: half,
  }),
  onFiles(
    changed.filter((file) => /\.(tsx?|[cm]?js)$/.test(file)),
    { name: 'eslint', command: ['eslint', '--max-warnings', '0', '--no-warn-ignored'] },
  ),
  onFiles(
    nearestTests(/^frontend\//, 2 * half).map((file) => root + file),
    {
      name: 'components',
      cwd: 'frontend',
      command: ['jest', '--selectProjects', 'ios', '-i', '--runTestsByPath'],
    },
  ),
  typesOf('app types', 'frontend', /^(frontend|contract)\/|^[^/]+\.json$/),
  typesOf('server types', '.', /^(backend|contract|bench|scripts)\/|^[^/]+\.json$/),
  onFiles(changed, { name: 'prettier', command: ['prettier', '--check', '--ignore-unknown'] }),
  browserTests.length > 0 && { name: 'build', command: 'npm run build' },
  onFiles(browserTests, { name: 'browser', command: ['playwright', 'test'], needs: ['build'] }),
].filter(Boolean);

if (stages.length === 0) console.log(`Nothing differs from ${base}.`);
else process.exitCode = (await runStages(stages)) ? 0 : 1;
if (leftOut.length > 0)
  console.log(`\n${leftOut.length} more test files reach this change; npm test runs them.`);
