// Usage: test.mjs [--all]. Runs what `npm test` checks, and with --all also what `.ci/run` adds.
import { browsers, cores, half } from './cores.mjs';
import { runStages } from './stages.mjs';

await import('./install.mjs');

const built = ['build'];

/** The browser tests take longest, so they take over the build's cores. The rest passes through the other cores. */
const stages = [
  { name: 'build', command: 'npm run build', weight: browsers },
  { name: 'browser', command: 'npm run test:e2e', needs: built, weight: browsers },
  // One worker for each platform, since two would both transform React Native.
  ...['ios', 'android'].map((platform) => ({
    name: `components, ${platform}`,
    command: `npm test --workspace frontend -- --maxWorkers 1 --selectProjects ${platform}`,
  })),
  { name: 'api', command: `npm run test:api -- --maxWorkers ${half}`, needs: built, weight: half },
  // Its workers wait for PostgreSQL half of the time. The stages after it are short, and fill the cores at the end.
  {
    name: 'postgres',
    command: `npm run test:postgres -- --maxWorkers ${cores}`,
    needs: built,
    weight: half,
    onlyInAll: true,
  },
  { name: 'phones', command: 'npm run check:phones', needs: built, weight: half, onlyInAll: true },
  { name: 'install', command: 'npm run check:install', needs: built, onlyInAll: true },
  { name: 'lint', command: 'npm run lint' },
  { name: 'types', command: 'npm run types' },
];

const all = process.argv.includes('--all');
process.exitCode = (await runStages(stages.filter(({ onlyInAll }) => all || !onlyInAll))) ? 0 : 1;
