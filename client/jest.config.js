const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 3;
const SCRIPT_PATTERN = '\\.[jt]sx?$';
// Only Babel parses React Native's Flow syntax, and the picker needs `const` compiled to `var`.
const BABEL_SCRIPT_PATTERN = '/node_modules/(@?react-native|@react-native-picker)/.+\\.js$';
const BABEL_PRESET = ['babel-preset-expo', { jsxImportSource: 'nativewind', reanimated: false }];

// Jest's workers inherit these. The phone is in another time zone than Seoul and the API.
process.env.TZ = 'Europe/London';
// Without this, jest-expo replaces `fetch` with a mock that returns no body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = preset.transform[SCRIPT_PATTERN];
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    transform: {
      [BABEL_SCRIPT_PATTERN]: [
        'babel-jest',
        { caller: { ...caller, engine: 'hermes' }, configFile: false, presets: [BABEL_PRESET] },
      ],
      ...preset.transform,
      // A fresh clone compiles over 1,000 files, and Sucrase is many times faster than Babel.
      [SCRIPT_PATTERN]: [
        '@sucrase/jest-plugin',
        { jsxRuntime: 'automatic', jsxImportSource: 'nativewind', production: true },
      ],
      '\\.topojson$': '<rootDir>/test/support/asset-transformer.js',
    },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      // These are large, and already CommonJS.
      '/node_modules/expo-router/build/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
    globals: { TEST_PLATFORM: platform },
    // React reads these for each element, and a global lookup is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    clearMocks: true,
    setupFiles: [
      '<rootDir>/test/support/environment-variables.ts',
      '<rootDir>/test/support/element-stack-traces.ts',
      ...preset.setupFiles,
      '<rootDir>/test/support/jest-overhead.ts',
      '<rootDir>/test/support/hermes-globals.ts',
      '<rootDir>/test/support/native-mocks.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/support/global-setup.ts',
  globalTeardown: '<rootDir>/test/support/global-teardown.ts',
  // Each worker has its own API and database.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // The first test of a file also loads, and on a cold cache compiles, the app.
  testTimeout: 180_000,
};
