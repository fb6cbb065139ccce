import { mkdirSync } from 'node:fs';
import { buildBundle, OUTPUT_DIRECTORY, PLATFORMS } from './bundleBuild';
import { findBundleViolations } from './bundleChecks';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

// Sequential, because every Metro process truncates NativeWind's style cache.
for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  console.log(
    `${platform}: ${bundle.modulePaths.length} modules, ` +
      `${formatMegabytes(bundle.javaScriptByteCount)} JavaScript, ` +
      `${formatMegabytes(bundle.bytecodeByteCount)} bytecode`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
