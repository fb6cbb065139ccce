import { version } from '../../package.json';
import { readText, XCODE_PROJECT } from './projectFiles';

const buildGradle = readText('android/app/build.gradle');

test('the version has the three numeric parts that versionCode encodes', () => {
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('both Xcode configurations have the version in package.json', () => {
  const matches = readText(XCODE_PROJECT).matchAll(
    /MARKETING_VERSION = (.+);/g,
  );

  expect([...matches].map(match => match[1])).toEqual([version, version]);
});

test('Gradle reads versionName from package.json', () => {
  expect(buildGradle).toMatch(/def appVersion = .*package\.json.*\.version$/m);
  expect(buildGradle).toMatch(/versionName appVersion$/m);
});

test('each Android build type has its own signing configuration', () => {
  const matches = buildGradle.matchAll(/(\w+) \{\s+signingConfig (.+)/g);

  expect([...matches].map(match => match.slice(1))).toEqual([
    ['debug', 'signingConfigs.debug'],
    ['release', 'signingConfigs.release'],
  ]);
});

test('release signing reads every value from a Gradle property', () => {
  const [, releaseSigning] = buildGradle.match(
    /signingConfigs \{.*?release \{(.*?)buildTypes/s,
  );

  expect(releaseSigning.match(/^\s*(store|key).+/gm)).toEqual(
    Array(4).fill(expect.stringContaining('CRISPBOOK_UPLOAD_')),
  );
});

test('the repository holds no value for a signing property', () => {
  expect(readText('android/gradle.properties')).not.toContain('CRISPBOOK_');
});
