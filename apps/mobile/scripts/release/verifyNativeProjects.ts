import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import configPlugins, { type AndroidManifest } from 'expo/config-plugins.js';
import plist from 'plist';

import { listExpoModules, listNativeLibraries } from './autolinking';
import { APP_DIRECTORY, runExpoTool } from './expoCli';

const { Manifest, Paths } = configPlugins.AndroidConfig;

const CONFIGURATION_FILES = ['app.config.ts', 'package.json', 'assets', 'plugins'];

const EXPECTED_IOS_PURPOSES = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function verifyIosProject(iosDirectory: string): void {
  const readText = (file: string): string => readFileSync(path.join(iosDirectory, file), 'utf8');
  const info = plist.parse(readText('Paperdesk/Info.plist'));

  // expo-dev-client needs this key, and adds the build phase that removes it from a release.
  assert.match(readText('Paperdesk.xcodeproj/project.pbxproj'), /Strip Local Network Keys/);
  delete info.NSLocalNetworkUsageDescription;

  const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(purposes.sort(), EXPECTED_IOS_PURPOSES);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.notEqual(info.UIFileSharingEnabled, true, 'The Files app must not see private storage');
  assert.ok(info.CFBundleDocumentTypes[0].LSItemContentTypes.includes('com.adobe.pdf'));
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false, 'Open in must receive a copy');
  assert.ok(info.UIApplicationSceneManifest, 'The iOS 27 SDK requires the scene life cycle');
  const appDelegate = readText('Paperdesk/AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  console.log(`Info.plist: ${purposes.join(', ')}`);
}

function verifyLocalModule(): void {
  for (const platformName of ['apple', 'android'] as const) {
    const modules = listExpoModules(platformName);
    const message = `modules/file-flush is not linked for ${platformName}`;
    assert.match(JSON.stringify(modules), /FileFlushModule/, message);
  }
}

/** Returns the manifests that Gradle merges into the app's own in a release build. */
function listLibraryManifests(): string[] {
  const libraries = [
    ...listExpoModules('android').flatMap(({ projects }) => projects ?? []),
    ...listNativeLibraries().flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return libraries
    .flatMap(({ sourceDir }) =>
      ['main', 'release'].map((variant) =>
        path.join(sourceDir, 'src', variant, 'AndroidManifest.xml'),
      ),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}

async function verifyIncomingIntents(
  androidDirectory: string,
  manifest: AndroidManifest,
): Promise<void> {
  const intentFilters = Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const pdfActions = intentFilters
    .filter(({ data }) => data?.some(({ $ }) => $['android:mimeType'] === 'application/pdf'))
    .map(({ action }) => action?.[0]?.$['android:name'].split('.').at(-1));
  assert.deepEqual(pdfActions.sort(), ['SEND', 'SEND_MULTIPLE', 'VIEW']);

  const { contents } = await Paths.getMainActivityAsync(path.dirname(androidDirectory));
  assert.match(contents, /prepareLaunchIntent\(savedInstanceState != null\).*super\.onCreate\(/s);
  // Without this string, expo-sharing emits no event for a share to the running app.
  const stringsPath = path.join(androidDirectory, 'app/src/main/res/values/strings.xml');
  assert.match(readFileSync(stringsPath, 'utf8'), /share_into_scheme/);
}

function verifyRaygunPatch(): void {
  const buildScriptPath = createRequire(import.meta.url).resolve(
    'raygun4reactnative/android/build.gradle',
  );
  const message = 'Gradle 9 has no destinationDir: patch-package did not run';
  assert.doesNotMatch(readFileSync(buildScriptPath, 'utf8'), /destinationDir/, message);
}

async function verifyAndroidProject(androidDirectory: string): Promise<void> {
  const sourceDirectory = path.join(androidDirectory, 'app/src/main');
  const appManifest = await Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const libraryManifests = await Promise.all(
    listLibraryManifests().map(Manifest.readAndroidManifestAsync),
  );

  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);

  await verifyIncomingIntents(androidDirectory, appManifest);
  verifyRaygunPatch();

  const attributes = Manifest.getMainApplicationOrThrow(appManifest).$;
  assert.notEqual(attributes['android:usesCleartextTraffic'], 'true');
  assert.equal(attributes['android:allowBackup'], 'true');
  for (const name of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const rulesPath = path.join(sourceDirectory, `${attributes[name]?.replace('@', 'res/')}.xml`);
    assert.match(readFileSync(rulesPath, 'utf8'), /<include domain="file" path="library" \/>/);
  }
  console.log(
    `AndroidManifest.xml, with ${libraryManifests.length} libraries: ${[...permissions].join(', ')}`,
  );
}

/** Generates the native projects in a temporary directory and checks their configuration. */
export async function verifyNativeProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'paperdesk-prebuild-'));
  try {
    for (const name of CONFIGURATION_FILES) {
      cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    const moduleDirectory = path.join(APP_DIRECTORY, '../../node_modules');
    symlinkSync(moduleDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
    runExpoTool('cli', ['prebuild', '--no-install'], { projectDirectory });

    verifyLocalModule();
    verifyIosProject(path.join(projectDirectory, 'ios'));
    await verifyAndroidProject(path.join(projectDirectory, 'android'));
  } finally {
    rmSync(projectDirectory, { recursive: true, force: true });
  }
}
