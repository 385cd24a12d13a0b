// Generates the native projects in a temporary copy, which needs no phone SDK, and reads them.
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { COLORS } from '@/constants/colors';

import lock from '../../package-lock.json';

const ROOT = resolve(__dirname, '../..');
const INPUTS = ['app.config.ts', 'package.json', 'plugins', 'assets/icons', 'src/constants'];
const ANDROID = 'android/app/src/main';
const { readAndroidManifestAsync, getMainActivityOrThrow } = AndroidConfig.Manifest;

let copy;
let android;
let info;

const read = (path) => readFileSync(join(copy, path), 'utf8');
const permissionsOf = ({ manifest }) => (manifest['uses-permission'] ?? []).map(({ $ }) => $);

beforeAll(async () => {
  copy = mkdtempSync(join(tmpdir(), 'quartermile-'));
  for (const path of INPUTS) cpSync(join(ROOT, path), join(copy, path), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  android = await readAndroidManifestAsync(join(copy, ANDROID, 'AndroidManifest.xml'));
  info = plist.parse(read('ios/Quartermile/Info.plist'));
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('Android', () => {
  test("holds only the permissions that it uses, with its libraries' merged in", async () => {
    const libraries = await Promise.all(
      Object.keys(lock.packages)
        .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
        .filter((path) => existsSync(path))
        .map((path) => readAndroidManifestAsync(path)),
    );
    const asked = [android, ...libraries].flatMap(permissionsOf);
    const held = new Set(asked.map((permission) => permission['android:name']));
    for (const permission of permissionsOf(android)) {
      if (permission['tools:node'] === 'remove') held.delete(permission['android:name']);
    }
    expect([...held].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('declares the permission for persisted jobs itself, and blocks push', () => {
    expect(permissionsOf(android)).toEqual(
      expect.arrayContaining([
        { 'android:name': 'android.permission.RECEIVE_BOOT_COMPLETED' },
        { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
      ]),
    );
  });

  test('has its identifier, stays upright and can be backed up', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'com.quartermile.app'");
    expect(getMainActivityOrThrow(android).$['android:screenOrientation']).toBe('portrait');
    expect(android.manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test("has a splash for each theme, and the icon that the trip's notice looks for", () => {
    const splash = (scheme) => `"splashscreen_background">${COLORS[scheme].surface}<`;
    expect(read(`${ANDROID}/res/values/colors.xml`)).toContain(splash('light'));
    expect(read(`${ANDROID}/res/values-night/colors.xml`)).toContain(splash('dark'));
    expect(existsSync(join(copy, ANDROID, 'res/drawable-xhdpi/notification_icon.png'))).toBe(true);
  });
});

describe('iOS', () => {
  test('runs in the background for location alone', () => {
    expect(info.UIBackgroundModes).toEqual(['location']);
  });

  test('has no entitlements, so no push', () => {
    expect(plist.parse(read('ios/Quartermile/Quartermile.entitlements'))).toEqual({});
  });

  test('explains each permission in its own words, and has none for the microphone', () => {
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) expect(info[key]).toContain('Quartermile');
  });

  test("has its name and identifier, stays upright and follows the phone's theme", () => {
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Quartermile',
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(info.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(read('ios/Quartermile.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.quartermile\.app"?;/,
    );
  });
});
