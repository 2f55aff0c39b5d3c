// React Native's preset makes this a mock, which would retain each of the scheduler's calls.
performance.now = () => Date.now();

// Each export of React Native is a getter that calls `require`, and Jest resolves the path each time.
const reactNative = require('react-native');
for (const name of ['Animated', 'Platform', 'Pressable', 'StyleSheet', 'Text', 'View']) {
  const loadExport = Object.getOwnPropertyDescriptor(reactNative, name).get;
  let value;
  Object.defineProperty(reactNative, name, { get: () => (value ??= loadExport()) });
}
