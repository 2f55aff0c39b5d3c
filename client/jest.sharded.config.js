// The configuration of `npm test`. jest.config.js alone runs single files, on either platform.
const config = require('./jest.config');

const NATIVE_TESTS = '<rootDir>/test/native/*.test.{ts,tsx}';
const TEST_MATCH_BY_PLATFORM = {
  ios: [NATIVE_TESTS, '<rootDir>/test/shards/*.shard.ts'],
  android: [NATIVE_TESTS, '<rootDir>/test/acceptance/*.test.tsx'],
};

module.exports = {
  ...config,
  projects: config.projects.map((project) => ({
    ...project,
    testMatch: TEST_MATCH_BY_PLATFORM[project.displayName],
  })),
};
