import {
  listXcodeFiles,
  readInfoPlist,
  readPlist,
  readText,
} from './projectFiles';

const privacyManifest = readPlist('ios/Crispbook/PrivacyInfo.xcprivacy');
const appDelegate = readText('ios/Crispbook/AppDelegate.swift');

test('Info.plist has no usage description', () => {
  expect(
    Object.keys(readInfoPlist()).filter(key => /UsageDescription/.test(key)),
  ).toEqual([]);
});

test('MMKV is excluded from backup', () => {
  expect(readInfoPlist().disableMMKVBackup).toBe(true);
});

test('AppDelegate sets the do-not-back-up flag on the database directory', () => {
  expect(appDelegate).toMatch(
    /appendingPathComponent\(databaseDirectoryName.*isExcludedFromBackup = true.*setResourceValues/s,
  );
});

test('AppDelegate sets the flag before it creates React Native', () => {
  expect(appDelegate).toMatch(
    /try excludeDatabaseDirectoryFromBackup\(\).*RCTReactNativeFactory\(delegate:/s,
  );
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest declares the APIs of React Native and SQLite', () => {
  expect(
    privacyManifest.NSPrivacyAccessedAPITypes.map(
      entry => entry.NSPrivacyAccessedAPIType,
    ).sort(),
  ).toEqual([
    'NSPrivacyAccessedAPICategoryDiskSpace',
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategorySystemBootTime',
    'NSPrivacyAccessedAPICategoryUserDefaults',
  ]);
});

test('the privacy manifest is copied into the app', () => {
  expect(listXcodeFiles('Resources')).toContain('PrivacyInfo.xcprivacy');
});
