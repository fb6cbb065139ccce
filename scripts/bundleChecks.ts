import type { Bundle } from './bundleBuild';

const MAX_BYTECODE_BYTE_COUNT = 4_800_000;
const TOOLING_DIRECTORIES = ['dev/', 'test/', 'e2e/', 'bench/', 'scripts/'];

function isToolingModule(modulePath: string): boolean {
  return TOOLING_DIRECTORIES.some(directory =>
    modulePath.startsWith(directory),
  );
}

/** Returns one message for each reason that `bundle` must not be released. */
export function findBundleViolations(bundle: Bundle): string[] {
  const violations = bundle.modulePaths
    .filter(isToolingModule)
    .map(modulePath => `bundle contains development module ${modulePath}`);
  if (bundle.bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(
      `bytecode is ${bundle.bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return violations;
}
