import * as mmkvBindings from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';
import { createMmkvSettingsStore } from './mmkvSettingsStore';

const settings = { defaultUnit: 'F', schemaVersion: 1 };

beforeEach(() => {
  jest.resetModules();
  mmkvBindings.mock();
});

afterEach(() => jest.restoreAllMocks());

function failBindingInstall() {
  mmkvBindings.unmock();
  require('react-native').NativeModules.MMKVStorage = { install: () => false };
  // The package logs the failed install.
  jest.spyOn(console, 'error').mockImplementation();
}

test('read returns null before the first write', () => {
  expect(createMmkvSettingsStore().read()).toBeNull();
});

test('read returns the written settings', () => {
  const store = createMmkvSettingsStore();

  store.write(settings);

  expect(store.read()).toEqual(settings);
});

test('read throws when the JSI bindings fail to install', () => {
  failBindingInstall();

  const store = createMmkvSettingsStore();

  expect(() => store.read()).toThrow('bindings not installed');
});

test('a later call succeeds once the JSI bindings install', () => {
  failBindingInstall();
  const store = createMmkvSettingsStore();
  expect(() => store.write(settings)).toThrow('bindings not installed');

  mmkvBindings.mock();
  store.write(settings);

  expect(store.read()).toEqual(settings);
});

test('read throws when the native instance is unavailable', () => {
  jest.spyOn(global, 'getStringMMKV').mockReturnValue(undefined);

  expect(() => createMmkvSettingsStore().read()).toThrow('failed to read');
});

test('write throws when the native instance is unavailable', () => {
  jest.spyOn(global, 'setStringMMKV').mockReturnValue(undefined);

  expect(() => createMmkvSettingsStore().write(settings)).toThrow(
    'failed to write',
  );
});
