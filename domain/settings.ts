import type { TemperatureUnit } from './trial';

export interface Settings {
  defaultUnit: TemperatureUnit;
  /** A mirror of the database's user_version, which is authoritative. */
  schemaVersion: number;
}

export const INITIAL_UNIT: TemperatureUnit = 'C';

export function isResetConfirmation(text: string): boolean {
  return text.trim().toUpperCase() === 'RESET';
}
