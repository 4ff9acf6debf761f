module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  globalSetup: '<rootDir>/test/contract/support/startServer.ts',
  globalTeardown: '<rootDir>/test/contract/support/stopServer.ts',
  testTimeout: 60_000,
};
