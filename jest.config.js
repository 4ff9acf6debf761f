const {availableParallelism} = require('node:os');

// A device zone with clock changes, unlike any workspace zone that the tests use by default.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
];

const buildProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/contract/'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  // The first test of a file also pays for transforming the modules that it loads.
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker retains the modules of every file that it has run.
  workerIdleMemoryLimit: '1GB',
};
