/** From `globals` in jest.config.js. */
declare const TEST_PLATFORM: 'ios' | 'android';

// Expo's modules read this, and its Babel preset would inline it.
process.env.EXPO_OS = TEST_PLATFORM;
process.env.EXPO_PUBLIC_API_URL = process.env[`TEST_API_URL_${process.env.JEST_WORKER_ID}`];
// `closeApp` unmounts the app.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
