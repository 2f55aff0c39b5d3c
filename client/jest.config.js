const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Jest's workers inherit these. The phone is in another time zone than Seoul and the API.
process.env.TZ = 'Europe/London';
// Without this, jest-expo replaces `fetch` with a mock that returns no body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Babel and React allocate many short-lived objects. A larger young generation collects less often.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SCRIPT_PATTERN];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    // These tables over every list and form test mechanisms that do not depend on the platform.
    testPathIgnorePatterns: platform === 'android' ? ['/test/(api|forms|localization)/'] : [],
    transform: {
      ...preset.transform,
      // Compiles as for the release bundles, which takes fewer Babel plugins than the default.
      [SCRIPT_PATTERN]: ['babel-jest', { caller: { ...caller, engine: 'hermes' } }],
      '\\.topojson$': '<rootDir>/test/support/asset-transformer.js',
    },
    // React reads these for each element, and a global lookup is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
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
