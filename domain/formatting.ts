import type { Temperature, TrialSetup } from './trial';

export const NO_BREAK_SPACE = '\u00a0';

/** Shown in place of a value that was not entered. */
export const EMPTY_VALUE = '—';

/** Joins `value` and `unit` so that they never wrap apart. */
export function formatQuantity(value: number | string, unit: string): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

export function formatTemperature(temperature: Temperature): string {
  return formatQuantity(
    temperature.temperatureValue,
    `°${temperature.temperatureUnit}`,
  );
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns mm:ss below one hour and h:mm:ss from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = padTwoDigits(Math.floor(durationSec / 60) % 60);
  const seconds = padTwoDigits(durationSec % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** Like formatDuration, without a leading zero: 2:30 instead of 02:30. */
export function formatShortDuration(durationSec: number): string {
  return formatDuration(durationSec).replace(/^0/, '');
}

export function formatPreheat({ preheat, preheatMin }: TrialSetup): string {
  if (!preheat) {
    return 'No';
  }
  return preheatMin === null
    ? 'Yes'
    : `Yes, ${formatQuantity(preheatMin, 'min')}`;
}

/** Prefixes + or the minus sign U+2212. Zero has no sign. */
export function formatSigned(
  value: number,
  formatMagnitude: (magnitude: number) => string = String,
): string {
  const magnitude = formatMagnitude(Math.abs(value));
  if (value === 0) {
    return magnitude;
  }
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts: string[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatTemperatureAndDuration(setup: TrialSetup): string {
  return joinParts(formatTemperature(setup), formatDuration(setup.durationSec));
}
