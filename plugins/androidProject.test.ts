import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bifold-prebuild-'));
const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });

const readAppFile = (filePath: string) =>
  fs.readFileSync(path.join(projectDirectory, 'android/app', filePath), 'utf8');
const readResource = (resourcePath: string) =>
  xmlParser.parse(readAppFile(`src/main/res/${resourcePath}`), true);
const readManifest = () => xmlParser.parse(readAppFile('src/main/AndroidManifest.xml')).manifest;

function listPermissionNames() {
  return readManifest()
    ['uses-permission'].filter((permission) => permission['tools:node'] !== 'remove')
    .map((permission) => permission['android:name'].replace('android.permission.', ''));
}

// The template ships inside the expo package, so prebuild needs neither the Android SDK nor a network.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets/images']) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--platform', 'android', '--no-install'],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

it.each([
  'MANAGE_EXTERNAL_STORAGE',
  'REQUEST_INSTALL_PACKAGES',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'WAKE_LOCK',
  'POST_NOTIFICATIONS',
])('declares %s, which the app needs for storage, APKs or background jobs', (permissionName) => {
  expect(listPermissionNames()).toContain(permissionName);
});

it('declares no permission that docs/android.md does not explain', () => {
  const documentation = fs.readFileSync(path.join(REPOSITORY_DIRECTORY, 'docs/android.md'), 'utf8');

  expect(listPermissionNames().filter((name) => !documentation.includes(`\`${name}\``))).toEqual([]);
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('limits %s to Android 10 and below', (name) => {
  expect(readManifest()['uses-permission']).toContainEqual({
    'android:name': `android.permission.${name}`,
    'android:maxSdkVersion': '29',
    'tools:replace': 'android:maxSdkVersion',
  });
});

it.each([
  ['android:requestLegacyExternalStorage', 'true'],
  ['android:networkSecurityConfig', '@xml/network_security_config'],
  ['android:allowBackup', 'false'],
  ['android:supportsRtl', 'false'],
])('sets %s to %s', (attributeName, expectedValue) => {
  expect(readManifest().application[attributeName]).toBe(expectedValue);
});

it('declares the background service as a private dataSync service', () => {
  expect(readManifest().application.service).toEqual({
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false',
    'android:foregroundServiceType': 'dataSync',
  });
});

it.each([
  ['expo-file-system', 'xml/file_system_provider_paths.xml'],
  ['expo-sharing', 'xml/sharing_provider_paths.xml'],
])('adds every volume to the private directories that %s serves', (packageName, resourcePath) => {
  const libraryPath = path.join(
    REPOSITORY_DIRECTORY,
    'node_modules',
    packageName,
    'android/src/main/res',
    resourcePath,
  );
  const libraryRoots = xmlParser.parse(fs.readFileSync(libraryPath)).paths;

  expect(readResource(resourcePath).paths).toEqual({
    'files-path': libraryRoots['files-path'],
    'cache-path': libraryRoots['cache-path'],
    'root-path': { name: 'storage', path: 'storage/' },
  });
});

it('allows cleartext traffic and user-installed certificate authorities', () => {
  expect(readResource('xml/network_security_config.xml')['network-security-config']['base-config']).toEqual({
    cleartextTrafficPermitted: 'true',
    'trust-anchors': { certificates: [{ src: 'system' }, { src: 'user' }] },
  });
});

it("draws the logo's two panes in white as the notification icon", () => {
  const whitePath = { 'android:fillColor': '#FFFFFF', 'android:pathData': expect.stringMatching(/^M.+z$/) };

  expect(readResource('drawable/notification_icon.xml').vector.group.path).toEqual([whitePath, whitePath]);
});

it("uses the primary color as the theme's accent", () => {
  const appTheme = readResource('values/styles.xml').resources.style.find(({ name }) => name === 'AppTheme');

  expect(appTheme.item).toContainEqual({ name: 'colorAccent', '#text': '@color/colorPrimary' });
  expect(readAppFile('src/main/res/values/colors.xml')).toContain('"colorPrimary">#D9500B<');
});

it('keeps the class names from which Expo derives error codes', () => {
  expect(readAppFile('proguard-rules.pro')).toContain(
    '-keepnames class * extends expo.modules.kotlin.exception.CodedException',
  );
});
