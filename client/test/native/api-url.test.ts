import { getApiUrl } from '../../src/config/api-url';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.test:8081' } }));

const testApiUrl = process.env.EXPO_PUBLIC_API_URL;

afterEach(() => {
  process.env.EXPO_PUBLIC_API_URL = testApiUrl;
  Object.assign(globalThis, { __DEV__: true });
});

it("uses the bundler's host in development", () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(getApiUrl()).toBe('http://laptop.test:3000');
});

it('uses the configured https address in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });
  process.env.EXPO_PUBLIC_API_URL = 'https://api.holgabun.test/';

  expect(getApiUrl()).toBe('https://api.holgabun.test');
});

it('refuses an http address in a release build', () => {
  Object.assign(globalThis, { __DEV__: false });
  process.env.EXPO_PUBLIC_API_URL = 'http://api.holgabun.test';

  expect(getApiUrl).toThrow('must be an https URL');
});
