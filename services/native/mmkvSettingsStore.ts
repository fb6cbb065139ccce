import type * as Mmkv from 'react-native-mmkv-storage';
import type { Settings } from '../../domain/settings';
import type { SettingsStore } from '../appServices';
import { preloadModule } from './preloadModule';

const SETTINGS_KEY = 'settings';

/**
 * MMKV returns undefined, instead of throwing, when its native instance is
 * unavailable. The row is a JSON string because getMap() turns that result
 * into null, the result for a missing key.
 */
export function createMmkvSettingsStore(): SettingsStore {
  const getMmkv = preloadModule<typeof Mmkv>(() =>
    require('react-native-mmkv-storage'),
  );
  let instance: Mmkv.MMKVInstance | undefined;

  function getInstance(): Mmkv.MMKVInstance {
    const { MMKVLoader } = getMmkv();
    instance ??= new MMKVLoader().initialize();
    return instance;
  }

  return {
    read() {
      const json = getInstance().getString(SETTINGS_KEY);
      if (json === undefined) {
        throw new Error(`MMKV failed to read key "${SETTINGS_KEY}"`);
      }
      return json === null ? null : (JSON.parse(json) as Settings);
    },
    write(settings) {
      if (!getInstance().setString(SETTINGS_KEY, JSON.stringify(settings))) {
        throw new Error(`MMKV failed to write key "${SETTINGS_KEY}"`);
      }
    },
  };
}
