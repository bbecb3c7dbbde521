// Checks the native settings that app.json, app.config.js and their plugins resolve to.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { decodePng } from '../../libs/extract/index.js';

let config;
let ios;
let android;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, encoding: 'utf8' }
  );
  config = JSON.parse(output);
  ({ ios, android } = config._internal.modResults);
});

function getAndroidPermissions({ isBlocked }) {
  return android.manifest.manifest['uses-permission']
    .map((element) => element.$)
    .filter((attributes) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map((attributes) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

test('iOS requests only the camera and the photo library, and explains each', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription')
  );
  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('to pull colors'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('Save Image'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('to pull a palette')
  });
});

test("the app's Android manifest requests only the camera, the network and vibration", () => {
  expect(getAndroidPermissions({ isBlocked: false })).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('the Android manifest blocks the unused permissions that libraries add', () => {
  expect(getAndroidPermissions({ isBlocked: true })).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE'
  ]);
});

test("AsyncStorage's 6 MB default limit on Android is raised", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64'
  });
});

test('the store version equals the version in package.json', () => {
  expect(config.version).toBe(JSON.parse(readFileSync('package.json', 'utf8')).version);
});

test('the App Store icon is 1024 px square and opaque', () => {
  const { data, width, height } = decodePng(readFileSync(config.ios.icon.light));
  expect([width, height]).toEqual([1024, 1024]);
  expect(data.every((value, index) => index % 4 !== 3 || value === 255)).toBe(true);
});
