// For scripts/run-tests.ts, which starts the APIs. jest.config.js runs single files on either platform.
const { projects, testTimeout } = require('./jest.config');

const NATIVE_TESTS = '<rootDir>/test/native/*.test.{ts,tsx}';
const TEST_MATCH_BY_PLATFORM = {
  ios: [NATIVE_TESTS, '<rootDir>/test/shards/*.shard.ts'],
  android: [NATIVE_TESTS, '<rootDir>/test/acceptance/*.test.tsx'],
};

module.exports = {
  projects: projects.map((project) => ({
    ...project,
    testMatch: TEST_MATCH_BY_PLATFORM[project.displayName],
  })),
  testTimeout,
  verbose: false,
};
