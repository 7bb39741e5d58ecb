module.exports = {
  testMatch: ['<rootDir>/*.test.ts'],
  transform: { '\\.ts$': '@swc/jest' },
  testTimeout: 600_000,
  maxWorkers: 1,
  verbose: true,
  globalSetup: 'detox/runners/jest/globalSetup',
  globalTeardown: 'detox/runners/jest/globalTeardown',
  reporters: ['detox/runners/jest/reporter'],
  testEnvironment: 'detox/runners/jest/testEnvironment',
};
