/** Runs `expo prebuild` on a temporary copy of the app, and checks the generated projects. */
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT, mobileDirectory, rootDirectory, runCommand } from './commands';
import { listProductionPackages } from './production-packages';

const APP_HOST = 'check.example';
const APP_IDENTIFIER = 'example.check.app';
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'];

interface Project {
  readFile: (relativePath: string) => string;
  runTool: (command: string, args: string[]) => string;
}

function generateProject(hasFirebase: boolean): Project {
  const directory = mkdtempSync(path.join(tmpdir(), 'rosemary-prebuild-'));
  // `runCommand` exits on a failure, which would skip a `finally` block.
  process.on('exit', () => rmSync(directory, { recursive: true }));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(mobileDirectory, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(rootDirectory, 'node_modules'), path.join(directory, 'node_modules'));
  if (hasFirebase) {
    writeFileSync(path.join(directory, 'google-services.json'), '{}');
    writeFileSync(path.join(directory, 'GoogleService-Info.plist'), '<plist><dict/></plist>');
  }

  const env = {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    APP_IDENTIFIER,
    APP_ORIGIN: `https://${APP_HOST}`,
    CI: '1',
  };
  const project: Project = {
    readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
    runTool: (command, args) =>
      runCommand(command, args, { cwd: directory, env, stdio: ['ignore', 'pipe', 'inherit'] }),
  };
  project.runTool('expo', ['prebuild', '--no-install']);
  return project;
}

function assertIncludes(content: string, text: string, isExpected = true): void {
  const problem = isExpected ? 'lacks' : 'must not contain';
  assert.equal(content.includes(text), isExpected, `The native project ${problem}: ${text}`);
}

/** Merges the permissions of `appManifest` and of the npm packages' manifests, as Gradle does. */
function listAndroidPermissions(appManifest: string): string[] {
  const libraryManifests = listProductionPackages()
    .map(({ directory }) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const elements = [appManifest, ...libraryManifests].join('').match(/<uses-permission[^>]+>/g);
  const requested = new Set<string>();
  const removed = new Set<string>();
  for (const element of elements ?? []) {
    const name = String(/android:name="(?:android\.permission\.)?(.+?)"/.exec(element)?.[1]);
    (element.includes('tools:node="remove"') ? removed : requested).add(name);
  }
  return [...requested].filter((name) => !removed.has(name)).sort();
}

function checkAndroid({ readFile }: Project): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(listAndroidPermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);
  assertIncludes(manifest, 'android:allowBackup="false"');
  assertIncludes(manifest, 'android:autoVerify="true"');
  assertIncludes(manifest, `android:host="${APP_HOST}" android:pathPrefix="/m/"`);
  assertIncludes(manifest, `android:host="${APP_HOST}" android:pathPrefix="/i/"`);
  assertIncludes(readFile('android/app/build.gradle'), `applicationId '${APP_IDENTIFIER}'`);
}

function checkIos({ readFile, runTool }: Project): void {
  const infoPlist = readFile('ios/Rosemary/Info.plist');
  const permissions = [
    ...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g),
  ]
    // A build phase of expo-dev-launcher removes this one from a release.
    .filter(([, name]) => name !== 'LocalNetwork');
  assert.deepEqual(permissions.map(([, name]) => name).sort(), EXPECTED_IOS_PERMISSIONS);
  for (const [, name, text] of permissions) {
    assert.ok(text?.startsWith('Rosemary '), `NS${name}UsageDescription has a default text.`);
  }
  assertIncludes(infoPlist, 'UIBackgroundModes', false);
  assertIncludes(readFile('ios/Rosemary/Rosemary.entitlements'), `applinks:${APP_HOST}`);
  assertIncludes(readFile('ios/Rosemary.xcodeproj/project.pbxproj'), APP_IDENTIFIER);
  const modules = runTool('expo-modules-autolinking', ['resolve', '--platform', 'apple', '--json']);
  assertIncludes(modules, 'RosemaryStoreKitModule');
}

function checkFirebase({ readFile, runTool }: Project, isExpected: boolean): void {
  const appDelegate = readFile('ios/Rosemary/AppDelegate.swift');
  assertIncludes(appDelegate, 'import FirebaseCore', isExpected);
  assertIncludes(appDelegate, 'FirebaseApp.configure()', isExpected);
  assertIncludes(readFile('ios/Podfile.properties.json'), '"dynamic"', isExpected);
  const gradleFile = readFile('android/app/build.gradle');
  assertIncludes(gradleFile, 'com.google.gms.google-services', isExpected);
  assertIncludes(gradleFile, 'com.google.firebase.crashlytics', isExpected);
  for (const platform of ['ios', 'android']) {
    const args = ['react-native-config', '--platform', platform, '--json'];
    assertIncludes(runTool('expo-modules-autolinking', args), '@react-native-firebase', isExpected);
  }
}

for (const hasFirebase of [false, true]) {
  const project = generateProject(hasFirebase);
  checkAndroid(project);
  checkIos(project);
  checkFirebase(project, hasFirebase);
  console.log(`prebuild ${hasFirebase ? 'with' : 'without'} Firebase: configuration as expected`);
}
