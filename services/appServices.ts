import type { Settings } from '../domain/settings';
import type { Storage } from './storage';

/** The small settings row. Both methods throw when the store is unavailable. */
export interface SettingsStore {
  /** Returns null before the first write. */
  read(): Settings | null;
  write(settings: Settings): void;
}

export interface Haptics {
  playTick(): void;
}

export interface Splash {
  hide(): Promise<void>;
}

/** Everything that depends on the platform. An entry point passes it to App. */
export interface AppServices {
  storage: Storage;
  settingsStore: SettingsStore;
  haptics: Haptics;
  splash: Splash;
}
