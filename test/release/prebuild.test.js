import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rovedesk-prebuild-'));
const projectDirectory = path.join(temporaryDirectory, 'frontend');

function runTool(name, args) {
  return execFileSync(path.join(rootDirectory, 'node_modules/.bin', name), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-desk',
    },
  });
}

const readOutput = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readInfoPlist = () => readOutput('ios/Rovedesk/Info.plist');
const readEntitlements = (target) => readOutput(`ios/${target}/${target}.entitlements`);
const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

function listLinkedLibraries(platform) {
  const output = runTool('expo-modules-autolinking', [
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ]);
  return Object.keys(JSON.parse(output).dependencies);
}

// Prebuild writes native projects and edits package.json, so it runs on a copy outside the checkout.
before(() => {
  cpSync(path.join(rootDirectory, 'frontend'), projectDirectory, {
    recursive: true,
    filter: (source) => !/frontend\/(dist|ios|android|\.expo|\.env.*)$/.test(source),
  });
  symlinkSync(path.join(rootDirectory, 'node_modules'), path.join(temporaryDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install']);
});

after(() => rmSync(temporaryDirectory, { recursive: true }));

test('iOS has a Live Activity extension target', () => {
  assert.match(readOutput('ios/Rovedesk.xcodeproj/project.pbxproj'), /RovedeskLiveActivity\.appex/);
  assert.match(readOutput('ios/RovedeskLiveActivity/Info.plist'), /com\.apple\.widgetkit-extension/);
  assert.match(readInfoPlist(), /<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
});

test('the app and its extension share an App Group', () => {
  for (const target of ['Rovedesk', 'RovedeskLiveActivity']) {
    assert.match(readEntitlements(target), /group\.app\.rovedesk\.mobile/);
  }
});

test("iOS opens the app for the scheme of the Live Activity's Stop link", () => {
  assert.match(readInfoPlist(), /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>rovedesk<\/string>/);
});

test('iOS says why it asks for the camera, photos and Face ID', () => {
  for (const name of ['Camera', 'PhotoLibrary', 'FaceID']) {
    assert.match(readInfoPlist(), new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>Rovedesk `));
  }
});

test('iOS does not ask for the microphone', () => {
  assert.doesNotMatch(readInfoPlist(), /NSMicrophoneUsageDescription/);
});

test('Android removes the microphone and photo library permissions that libraries add', () => {
  for (const name of ['RECORD_AUDIO', 'READ_MEDIA_IMAGES']) {
    assert.match(readManifest(), new RegExp(`android.permission.${name}" tools:node="remove"`));
  }
});

test('Android keeps device storage out of backups', () => {
  assert.match(readManifest(), /android:allowBackup="false"/);
});

test("Android has the icon that the timer's notification names", () => {
  assert.ok(
    existsSync(path.join(projectDirectory, 'android/app/src/main/res/drawable-xxhdpi/notification_icon.png')),
  );
});

test("both platforms open the Firebase project's sign-in links", () => {
  assert.match(readEntitlements('Rovedesk'), /applinks:example-desk\.firebaseapp\.com/);
  assert.match(readManifest(), /android:host="example-desk\.firebaseapp\.com"/);
});

test('each lock-screen library is linked on its own platform only', () => {
  const isLockScreenLibrary = (name) => /voltra|notify-kit/.test(name);
  assert.deepEqual(listLinkedLibraries('ios').filter(isLockScreenLibrary), ['@use-voltra/ios-client']);
  assert.deepEqual(listLinkedLibraries('android').filter(isLockScreenLibrary), ['react-native-notify-kit']);
});
