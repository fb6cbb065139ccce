import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const ANDROID_MAIN = 'android/app/src/main';
export const XCODE_PROJECT = 'ios/Crispbook.xcodeproj/project.pbxproj';

const REPEATED_TAGS = ['uses-permission', 'uses-permission-sdk-23', 'exclude'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => REPEATED_TAGS.includes(tagName),
});

export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function readXml(filePath: string) {
  return xmlParser.parse(readText(filePath));
}

export function readPlist(filePath: string) {
  return plist.parse(readText(filePath));
}

export function readAndroidApplication() {
  return readXml(`${ANDROID_MAIN}/AndroidManifest.xml`).manifest.application;
}

export function readInfoPlist() {
  return readPlist('ios/Crispbook/Info.plist');
}

/** The names of the files in one build phase of the iOS target. */
export function listXcodeFiles(phase: 'Resources' | 'Sources'): string[] {
  const pattern = new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g');
  return [...readText(XCODE_PROJECT).matchAll(pattern)].map(match => match[1]);
}
