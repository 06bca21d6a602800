const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const shippedAsModules = [
  'gifted-charts-core',
  'country-to-currency',
  '@formatjs',
  '@shopify/flash-list',
  'p-limit',
  'yocto-queue',
  'uuid',
].join('|');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  setupFilesAfterEnv: ['<rootDir>/test/native-mocks.ts', '<rootDir>/test/clean-slate.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^@csm/contract/(.*)$': '<rootDir>/../contract/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${shippedAsModules}|`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  // A worker grows with each file. With this set, Jest also uses a worker when there is only one.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
