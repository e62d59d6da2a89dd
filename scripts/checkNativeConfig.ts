// Usage: npm run check:native
// Runs `expo prebuild` in a temporary copy and checks the generated projects. It needs no platform SDK or network.

import { AndroidConfig } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { buildComposerUrl } from '@/domain/shareText';

import { EXPO_CLI_PATH, getOfflineEnvironment } from './expoCli';

const PREBUILD_INPUTS = ['app.config.js', 'app.json', 'assets', 'locales', 'package.json', 'plugins'];
const APP_ID = 'kr.cheoma.app';
const APP_NAMES = { en: 'Cheoma', ko: '처마' };
const COMPOSER_SCHEME = new URL(buildComposerUrl('')).protocol.replace(':', '');
/** docs/building.md gives the use of each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];
/** Firebase Messaging and the install referrer client declare these in Maven artifacts, which are not read here. */
const BLOCKED_MAVEN_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type XmlNode = Record<string, XmlNode[]>;

const projectDirectory = mkdtempSync(join(tmpdir(), 'cheoma-prebuild-'));

function runPrebuild(): void {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: getOfflineEnvironment(),
    stdio: 'pipe',
  });
}

function readGeneratedFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function convertPlistNode(node: XmlNode): unknown {
  const [tagName, children] = Object.entries(node)[0]!;
  if (tagName === 'true' || tagName === 'false') return tagName === 'true';
  if (tagName !== 'array' && tagName !== 'dict') return children[0]?.['#text'];
  const values = children.map(convertPlistNode);
  if (tagName === 'array') return values;
  return Object.fromEntries(values.flatMap((key, index) => (index % 2 ? [] : [[key, values[index + 1]]])));
}

function readPlist(path: string): Record<string, unknown> {
  const parser = new XMLParser({ preserveOrder: true, ignoreDeclaration: true, parseTagValue: false });
  return convertPlistNode(parser.parse(readGeneratedFile(path))[0].plist[0]) as Record<string, unknown>;
}

function listLibraryManifestPaths(): string[] {
  return readdirSync('node_modules')
    .flatMap((name) =>
      name.startsWith('@') ? readdirSync(join('node_modules', name)).map((child) => join(name, child)) : name,
    )
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

function listPermissions({ manifest }: AndroidManifest, kind: 'requested' | 'removed'): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (kind === 'removed'))
    .map(({ $ }) => $['android:name']);
}

describe('expo prebuild', () => {
  before(runPrebuild);
  after(() => rmSync(projectDirectory, { recursive: true }));

  describe('iOS', () => {
    const readInfoPlist = (): Record<string, unknown> => readPlist('ios/Cheoma/Info.plist');

    test('has the bundle identifier', () => {
      const project = readGeneratedFile('ios/Cheoma.xcodeproj/project.pbxproj');
      assert.ok(project.includes(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`));
    });

    test('has the name and the location text in both languages', () => {
      assert.deepEqual(readInfoPlist().CFBundleLocalizations, Object.keys(APP_NAMES));
      for (const [language, name] of Object.entries(APP_NAMES)) {
        const strings = readGeneratedFile(`ios/Cheoma/Supporting/${language}.lproj/InfoPlist.strings`);
        assert.match(strings, new RegExp(`CFBundleDisplayName = "${name}"`));
        const firstLetter = language === 'ko' ? '[가-힣]' : '[A-Z]';
        assert.match(strings, new RegExp(`NSLocationWhenInUseUsageDescription = "${firstLetter}`));
      }
    });

    test('has the icon and the splash image', () => {
      const assets = readdirSync(join(projectDirectory, 'ios/Cheoma/Images.xcassets'), { recursive: true });
      assert.match(assets.join('\n'), /AppIcon\.appiconset.+\.png/);
      assert.match(assets.join('\n'), /SplashScreenLogo\.imageset.+\.png/);
    });

    test('asks only for the location while in use', () => {
      const usageKeys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
    });

    test('has the processing mode of the badge task, the fetch mode that expo-task-manager adds, and no others', () => {
      const { UIBackgroundModes, BGTaskSchedulerPermittedIdentifiers } = readInfoPlist();
      assert.deepEqual(UIBackgroundModes, ['fetch', 'processing']);
      assert.deepEqual(BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
    });

    test('has a scene manifest', () => {
      assert.ok(readInfoPlist().UIApplicationSceneManifest);
    });

    test("queries the composer's URL scheme", () => {
      assert.deepEqual(readInfoPlist().LSApplicationQueriesSchemes, [COMPOSER_SCHEME]);
    });

    test('allows no cleartext traffic outside the local network', () => {
      assert.deepEqual(readInfoPlist().NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      });
    });

    test('has no entitlement', () => {
      assert.deepEqual(readPlist('ios/Cheoma/Cheoma.entitlements'), {});
    });
  });

  describe('Android', () => {
    const readManifest = (): Promise<AndroidManifest> =>
      readAndroidManifestAsync(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
    const readResource = (path: string): string => readGeneratedFile(`android/app/src/main/res/${path}`);

    test('has the application id', () => {
      assert.ok(readGeneratedFile('android/app/build.gradle').includes(`applicationId '${APP_ID}'`));
    });

    test('has the name in both languages', () => {
      for (const [language, name] of Object.entries(APP_NAMES)) {
        assert.match(readResource(`values-b+${language}/strings.xml`), new RegExp(`"app_name">"${name}"<`));
      }
    });

    test('has an adaptive icon with a monochrome layer', () => {
      assert.match(
        readResource('mipmap-anydpi-v26/ic_launcher.xml'),
        /<background.+<foreground.+<monochrome/s,
      );
    });

    test('has the splash image', () => {
      assert.ok(readResource('drawable-xxhdpi/splashscreen_logo.png'));
    });

    test("queries the composer's URL scheme", async () => {
      const intents = (await readManifest()).manifest.queries.flatMap((queries) => queries.intent ?? []);
      assert.ok(intents.some(({ data }) => data?.[0]?.$['android:scheme'] === COMPOSER_SCHEME));
    });

    test('allows no cleartext traffic', async () => {
      assert.equal(
        getMainApplicationOrThrow(await readManifest()).$['android:usesCleartextTraffic'],
        'false',
      );
    });

    test("requests only the permissions in use, the libraries' included", async () => {
      const appManifest = await readManifest();
      const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readAndroidManifestAsync));
      const permissions = new Set(
        [appManifest, ...libraryManifests].flatMap((manifest) => listPermissions(manifest, 'requested')),
      );
      for (const permission of listPermissions(appManifest, 'removed')) permissions.delete(permission);
      assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
    });

    test('blocks the push and install referrer permissions', async () => {
      const removedPermissions = listPermissions(await readManifest(), 'removed');
      for (const permission of BLOCKED_MAVEN_PERMISSIONS) {
        assert.ok(removedPermissions.includes(permission), `${permission} is not blocked`);
      }
    });
  });
});
