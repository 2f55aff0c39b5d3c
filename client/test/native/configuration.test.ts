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
const { ios } = JSON.parse(configJson);

function listPermissionKeys(plist: object) {
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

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
