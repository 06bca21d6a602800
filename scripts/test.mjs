// Usage: test.mjs [--all]. Runs what `npm test` checks, and with --all also what `.ci/run` adds.
import { cores, runStages } from './stages.mjs';

await import('./install.mjs');

const half = Math.ceil(cores / 2);
const browsers = Math.max(2, cores - 1);
const built = ['build'];

/** The longest come first, so that the short ones fill the gaps and the end. */
const stages = [
  { name: 'build', command: 'npm run build', weight: half },
  { name: 'browser', command: `npm run test:e2e -- --workers ${browsers}`, needs: built, weight: browsers },
  { name: 'install', command: 'npm run check:install', needs: built, onlyInAll: true },
  { name: 'lint', command: 'npm run lint' },
  { name: 'components', command: `npm test --workspace frontend -- --maxWorkers ${half}`, weight: half },
  { name: 'api', command: `npm run test:api -- --maxWorkers ${half}`, needs: built, weight: half },
  {
    name: 'postgres',
    command: `npm run test:postgres -- --maxWorkers ${half}`,
    needs: built,
    weight: half,
    onlyInAll: true,
  },
  { name: 'phones', command: 'npm run check:phones', needs: built, weight: half, onlyInAll: true },
  { name: 'types', command: 'npm run types' },
];

const all = process.argv.includes('--all');
process.exitCode = (await runStages(stages.filter(({ onlyInAll }) => all || !onlyInAll))) ? 0 : 1;
