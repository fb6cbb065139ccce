import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_MAIN,
  PROJECT_ROOT,
  readAndroidApplication,
  readXml,
} from './projectFiles';

const MAIN_MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const EXCLUDE_EVERY_DOMAIN = {
  exclude: [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
  ].map(domain => ({ domain, path: '.' })),
};

function readPermissions(manifestPath) {
  const { manifest } = readXml(manifestPath);
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(element => ({
    name: element['android:name'],
    isRemoved: element['tools:node'] === 'remove',
  }));
}

function listAutolinkedManifests() {
  const config = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/react-native/cli.js', 'config'],
      { cwd: PROJECT_ROOT, encoding: 'utf8' },
    ),
  );
  return Object.values(config.dependencies).flatMap(({ platforms }) => {
    const sourceDirectory = path.join(platforms.android.sourceDir, 'src');
    return readdirSync(sourceDirectory, { recursive: true })
      .filter(filePath => /AndroidManifest\w*\.xml$/.test(filePath))
      .map(filePath => path.join(sourceDirectory, filePath));
  });
}

function readXmlResource(reference) {
  return readXml(`${ANDROID_MAIN}/res/${reference.slice(1)}.xml`);
}

test('the main manifest requests no permission', () => {
  expect(
    readPermissions(MAIN_MANIFEST).filter(({ isRemoved }) => !isRemoved),
  ).toEqual([]);
});

test('the main manifest removes the permissions of autolinked libraries', () => {
  const libraryPermissionNames = listAutolinkedManifests()
    .flatMap(readPermissions)
    .map(({ name }) => name);
  const removedPermissionNames = readPermissions(MAIN_MANIFEST)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);

  expect(new Set(removedPermissionNames)).toEqual(
    new Set(libraryPermissionNames),
  );
});

test('the debug manifest requests only INTERNET', () => {
  expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
    { name: 'android.permission.INTERNET', isRemoved: false },
  ]);
});

test('allowBackup is false', () => {
  expect(readAndroidApplication()['android:allowBackup']).toBe('false');
});

test('dataExtractionRules excludes every domain from backup and transfer', () => {
  const reference = readAndroidApplication()['android:dataExtractionRules'];

  expect(readXmlResource(reference)['data-extraction-rules']).toEqual({
    'cloud-backup': EXCLUDE_EVERY_DOMAIN,
    'device-transfer': EXCLUDE_EVERY_DOMAIN,
  });
});

test('fullBackupContent excludes every domain', () => {
  const reference = readAndroidApplication()['android:fullBackupContent'];

  expect(readXmlResource(reference)['full-backup-content']).toEqual(
    EXCLUDE_EVERY_DOMAIN,
  );
});
