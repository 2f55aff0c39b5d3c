import { execFileSync } from 'node:child_process';
import path from 'node:path';
import english from '../../assets/locales/en.json';
import korean from '../../assets/locales/ko.json';

const configJson = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  },
);
const { ios, _internal } = JSON.parse(configJson);
const { manifest } = _internal.modResults.android.manifest;

function listPermissionKeys(plist: object) {
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

// The app never requests the photo library, but the App Store requires a text for each linked API.
it.each([
  ['Info.plist', ios.infoPlist],
  ['the Korean strings', korean.ios],
  ['the English strings', english.ios],
])('explains only the camera and photo permissions in %s', (_name, plist) => {
  expect(listPermissionKeys(plist)).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('requests no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('adopts the scene lifecycle, which iOS 27 requires', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

it('declares an Android storage permission only for the camera of Android 9 and earlier', () => {
  const storagePermissions = manifest['uses-permission']
    .map((permission) => permission.$)
    .filter((attributes) => /STORAGE|READ_MEDIA/.test(attributes['android:name']))
    .sort((first, second) => first['android:name'].localeCompare(second['android:name']));

  expect(storagePermissions).toMatchObject([
    { 'android:name': 'android.permission.READ_EXTERNAL_STORAGE', 'tools:node': 'remove' },
    { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', 'android:maxSdkVersion': '28' },
  ]);
});

it('keeps the Android activity across a font size change', () => {
  expect(manifest.application[0].activity[0].$['android:configChanges']).toContain('fontScale');
});
