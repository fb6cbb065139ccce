import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export const OUTPUT_DIRECTORY = 'build';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface Bundle {
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
  javaScriptByteCount: number;
  bytecodeByteCount: number;
}

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function runMetro(platform: string, bundlePath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
}

function runHermesc(bundlePath: string, bytecodePath: string): void {
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
}

function readModulePaths(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
}

/** Uses the Metro and hermesc options of a Gradle or Xcode release build. */
export function buildBundle(platform: (typeof PLATFORMS)[number]): Bundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runMetro(platform, bundlePath);
  runHermesc(bundlePath, bytecodePath);
  return {
    modulePaths: readModulePaths(`${bundlePath}.map`),
    javaScriptByteCount: statSync(bundlePath).size,
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}
