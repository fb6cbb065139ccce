import { INITIAL_UNIT } from '../domain/settings';
import type { TemperatureUnit } from '../domain/trial';
import type { SettingsStore } from './appServices';

/** A failing store must not keep the cook from the log, so it reads as °C. */
export function readDefaultUnit(store: SettingsStore): TemperatureUnit {
  try {
    return store.read()?.defaultUnit ?? INITIAL_UNIT;
  } catch {
    return INITIAL_UNIT;
  }
}

/** Copies the database's schema version into the settings row. */
export function mirrorSchemaVersion(
  store: SettingsStore,
  schemaVersion: number,
): void {
  try {
    const settings = store.read();
    if (settings?.schemaVersion !== schemaVersion) {
      store.write({ defaultUnit: INITIAL_UNIT, ...settings, schemaVersion });
    }
  } catch {
    // The database's version is authoritative, and the next launch retries.
  }
}
