const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** expo-image-picker refuses to open the camera without this permission up to Android 9 (API 28). */
function limitWriteStoragePermission({ manifest }) {
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== WRITE_STORAGE_PERMISSION,
  );
  const attributes = {
    'android:name': WRITE_STORAGE_PERMISSION,
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  };
  manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
}

/**
 * A font size change would recreate the activity, after which no picker opens (expo/expo#50386).
 * React Native lays the text out again without a new activity.
 */
function handleFontScaleChanges(androidManifest) {
  const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest);
  const changes = new Set(attributes['android:configChanges'].split('|')).add('fontScale');
  attributes['android:configChanges'] = [...changes].join('|');
}

module.exports = function withPhotoPickerManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    limitWriteStoragePermission(manifestConfig.modResults);
    handleFontScaleChanges(manifestConfig.modResults);
    return manifestConfig;
  });
};
