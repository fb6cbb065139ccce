import { findBundleViolations } from './bundleChecks';

const bundle = {
  modulePaths: ['index.js', 'App.tsx'],
  javaScriptByteCount: 6_000_000,
  bytecodeByteCount: 4_800_000,
};

test('accepts bytecode at the size limit', () => {
  expect(findBundleViolations(bundle)).toEqual([]);
});

test('rejects bytecode one byte over the size limit', () => {
  expect(
    findBundleViolations({ ...bundle, bytecodeByteCount: 4_800_001 }),
  ).toEqual([expect.stringContaining('4800001 bytes')]);
});

test.each([
  'dev/standIns/memoryDriver.ts',
  'test/factories.ts',
  'e2e/helpers.ts',
  'bench/index.ts',
])('rejects a bundle that contains %s', modulePath => {
  expect(
    findBundleViolations({ ...bundle, modulePaths: ['index.js', modulePath] }),
  ).toEqual([expect.stringContaining(modulePath)]);
});

test("accepts a module in a dependency's own dev directory", () => {
  const modulePaths = ['node_modules/library/dev/index.js'];

  expect(findBundleViolations({ ...bundle, modulePaths })).toEqual([]);
});
