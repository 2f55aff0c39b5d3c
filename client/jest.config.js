const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;

// Jest's workers inherit these. The phone is in another time zone than Seoul and the API.
process.env.TZ = 'Europe/London';
// Without this, jest-expo replaces `fetch` with a mock that returns no body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      '\\.topojson$': '<rootDir>/test/support/asset-transformer.js',
    },
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/test/support/hermes-globals.ts',
      '<rootDir>/test/support/native-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/test-lifecycle.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/global-teardown.ts',
  // Each worker has its own API process and database.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first test of a file also loads, and on a cold cache compiles, the app.
  testTimeout: 180_000,
};
