import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

const VIBRATE = 'android.permission.VIBRATE';

function runExpo(...args: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the distinct matches of `pattern` in the file `relativePath` of every package. */
function findInPackages(relativePath: string, pattern: RegExp) {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const matches = Object.keys(packages)
    .map((packagePath) => path.join(packagePath, relativePath))
    .filter(existsSync)
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)]);
  return [...new Set(matches.map((match) => match[1]))];
}

const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;
const { manifest }: AndroidConfig.Manifest.AndroidManifest = android.manifest;

function listPermissions(mergeRule?: 'remove') {
  return manifest['uses-permission']!.filter(
    (permission) => permission.$['tools:node'] === mergeRule,
  ).map((permission) => permission.$['android:name']);
}

test('the Android manifest requests only VIBRATE', () => {
  expect(listPermissions()).toEqual([VIBRATE]);
});

test('every other permission of an installed module is blocked', () => {
  const requested = findInPackages(
    'android/src/main/AndroidManifest.xml',
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  const blocked = listPermissions('remove');
  expect(requested.filter((permission) => !blocked.includes(permission))).toEqual([VIBRATE]);
});

test('Android cloud backup is off', () => {
  expect(manifest.application![0].$['android:allowBackup']).toBe('false');
});

test("AsyncStorage's size cap is raised", () => {
  const expected = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };
  expect(android.gradleProperties).toContainEqual(expected);
});

test('iOS asks for no permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iPad has the four orientations that multitasking requires', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('the privacy manifest declares no tracking or collection', () => {
  const expected = { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] };
  expect(config.ios.privacyManifests).toMatchObject(expected);
});

test.each(findInPackages('ios/PrivacyInfo.xcprivacy', /(NSPrivacyAccessedAPICategory\w+)/g))(
  'the privacy manifest declares %s, which an installed module uses',
  (category) => {
    const expected = expect.objectContaining({ NSPrivacyAccessedAPIType: category });
    expect(config.ios.privacyManifests.NSPrivacyAccessedAPITypes).toContainEqual(expected);
  },
);

describe('the generated Android project', () => {
  let projectDirectory: string;

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'cutcard-prebuild-'));
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpo('prebuild', projectDirectory, '--platform', 'android', '--no-install');
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  test.each([
    ['main', 'remove'],
    ['debug', 'replace'],
    ['debugOptimized', 'replace'],
  ])('gives INTERNET in the %s manifest the merge rule "%s"', (sourceSet, mergeRule) => {
    const manifestPath = path.join(
      projectDirectory,
      'android/app/src',
      sourceSet,
      'AndroidManifest.xml',
    );
    expect(readFileSync(manifestPath, 'utf8')).toContain(`INTERNET" tools:node="${mergeRule}"`);
  });
});
