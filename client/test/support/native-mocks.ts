jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// Only the keyboard controller, which is mocked above, animates with it.
jest.mock('react-native-reanimated', () => ({}));

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'success' })),
}));

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'ko' }];
  return { getLocales: () => locales, useLocales: () => locales };
});

// jest-expo's own mock returns the same value for every call.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
    randomUUID,
  };
});
