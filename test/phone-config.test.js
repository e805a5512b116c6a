// Generates the Android and iOS projects in a scratch folder, which needs neither SDK, and reads them.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import withPermissionTexts from '../app/plugins/withPermissionTexts.js';
import { palettes } from '../app/src/theme/palettes.js';
import { msg } from '../rules/text.js';
import { root } from '../scripts/run.js';
import { translate } from '../server/http/language.js';

const expo = (cwd, args, variables) =>
  promisify(execFile)(process.execPath, [path.join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...variables },
  });

const clone = await mkdtemp(path.join(tmpdir(), 'pediatric-prebuild-'));
after(() => rm(clone, { recursive: true }));
const scratch = path.join(clone, 'app');
await cp(path.join(root, 'locales'), path.join(clone, 'locales'), { recursive: true });
// A language that a practice has begun to add.
const english = withPermissionTexts({ ios: { infoPlist: {} } }).ios.infoPlist;
const french = { name: 'Français', app: { [english.NSCameraUsageDescription]: 'Les "appels".' } };
await writeFile(path.join(clone, 'locales/fr.json'), JSON.stringify(french));
for (const name of ['app.json', 'package.json', 'plugins', 'src/assets']) {
  await cp(path.join(root, 'app', name), path.join(scratch, name), { recursive: true });
}
await symlink(path.join(root, 'node_modules'), path.join(scratch, 'node_modules'));
await expo(scratch, ['prebuild', '--no-install']);

const read = file => readFile(path.join(scratch, file), 'utf8');
const manifest = await read('android/app/src/main/AndroidManifest.xml');
const plist = await read('ios/PediatricTelemedicine/Info.plist');

test('Android asks only for the permissions that are used', () => {
  const asked = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name, rest]) => name + (rest.includes('maxSdkVersion="32"') ? ' until 12' : ''));
  assert.deepEqual(asked, [
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE until 12',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE until 12',
  ]);
});

test('iOS explains each permission in our own words', () => {
  const texts = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];
  const names = texts.map(([, name]) => name);
  const used = ['Calendars', 'Camera', 'FaceID', 'LocalNetwork', 'Microphone', 'PhotoLibrary'];
  assert.deepEqual(names, used);
  for (const [, , text] of texts) assert.doesNotMatch(text, /PRODUCT_NAME/);
});

test('each file in locales/ gives iOS those texts in its language', async () => {
  const textsIn = code =>
    read(`ios/PediatricTelemedicine/Supporting/${code}.lproj/InfoPlist.strings`);
  const [inSpanish, inFrench] = [await textsIn('es'), await textsIn('fr')];
  for (const [name, text] of Object.entries(english)) {
    assert.ok(inSpanish.includes(`${name} = "${translate('es', msg(text))}";`), name);
  }
  assert.ok(inFrench.includes('NSCameraUsageDescription = "Les \\"appels\\".";'));
  assert.ok(inFrench.includes(english.NSMicrophoneUsageDescription));
});

test('iOS starts through a scene, as the SDK of Xcode 27 demands', async () => {
  assert.match(plist, /UIApplicationSceneManifest<\/key>[^]*<string>EXExpoAppSceneDelegate</);
  const delegate = await read('ios/PediatricTelemedicine/AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame:/);
});

test('neither platform is set up for a push service', async () => {
  const entitlements = await read('ios/PediatricTelemedicine/PediatricTelemedicine.entitlements');
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.match(manifest, /c2dm\.permission\.RECEIVE" tools:node="remove"/);
  assert.doesNotMatch(await read('android/app/build.gradle'), /google-services/);
});

test('neither platform backs the data up', async () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/no_backup"/);
  const rules = await read('android/app/src/main/res/xml/no_backup.xml');
  assert.match(rules, /<device-transfer>[^]*domain="database"/);
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  const launch = await read('ios/PediatricTelemedicine/AppDelegate.swift');
  assert.match(launch, /-> Bool \{\s*if var documents[^}]*isExcludedFromBackup = true/);
});

test('a release build talks HTTPS only', async () => {
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  const args = ['export', '--platform', 'android', '--output-dir', path.join(scratch, 'bundle')];
  await assert.rejects(
    expo(path.join(root, 'app'), args, { EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1:3000' }),
    ({ stdout, stderr }) => /must start with https/.test(stdout + stderr),
  );
});

test('Gradle keeps one C++ runtime, and a call goes on behind the lock screen of iOS', async () => {
  assert.match(await read('android/gradle.properties'), /pickFirsts=\*\*\/libc\+\+_shared\.so/);
  assert.match(plist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
});

test("the icon and the splash screen stand on the app's colours", async () => {
  const colorsIn = folder => read(`android/app/src/main/res/${folder}/colors.xml`);
  const [day, night] = [await colorsIn('values'), await colorsIn('values-night')];
  assert.ok(day.includes(`"iconBackground">${palettes.light.brand}`));
  assert.ok(day.includes(`"splashscreen_background">${palettes.light.page}`));
  assert.ok(night.includes(`"splashscreen_background">${palettes.dark.page}`));
});
