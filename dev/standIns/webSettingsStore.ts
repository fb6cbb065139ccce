import type { SettingsStore } from '../../services/appServices';

const SETTINGS_KEY = 'crispbook.settings';

export function createWebSettingsStore(webStorage: Storage): SettingsStore {
  return {
    read: () => JSON.parse(webStorage.getItem(SETTINGS_KEY) ?? 'null'),
    write: settings =>
      webStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
  };
}
