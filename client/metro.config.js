const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// The app has no native tabs, so Expo can leave their 1 MB icon font out of the Android build.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('topojson');

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
