import { formatQuantity } from '../formatting';
import { isInRange, LIMITS } from '../limits';
import type { Temperature, TemperatureUnit } from '../trial';
import { normalizeNumberText } from './numberText';
import { acceptValue, rejectInput, type ParseResult } from './parsing';

export interface TemperatureInput {
  text: string;
  unit: TemperatureUnit;
}

function findSyntaxError(text: string): string | null {
  if (text === '') {
    return 'Enter a temperature.';
  }
  if (/^[-−–]/.test(text)) {
    return 'Enter the temperature without a minus sign.';
  }
  if (/[^\d.]/.test(text) || !/\d/.test(text)) {
    return 'Use digits only, without letters, spaces or symbols.';
  }
  if (/\..*\./.test(text)) {
    return 'Use one decimal point or comma at most.';
  }
  if (/\.\d\d/.test(text)) {
    return 'Use one decimal place at most.';
  }
  return null;
}

function describeRangeError(value: number, unit: TemperatureUnit): string {
  const { min, max } = LIMITS.temperature[unit];
  const message = `Enter ${min} to ${formatQuantity(max, `°${unit}`)}.`;
  const otherUnit = unit === 'C' ? 'F' : 'C';
  return isInRange(value, LIMITS.temperature[otherUnit])
    ? `${message} Did you mean °${otherUnit}?`
    : message;
}

export function parseTemperature({
  text,
  unit,
}: TemperatureInput): ParseResult<Temperature> {
  const numberText = normalizeNumberText(text);
  const syntaxError = findSyntaxError(numberText);
  if (syntaxError) {
    return rejectInput(syntaxError);
  }
  const value = Number(numberText);
  return isInRange(value, LIMITS.temperature[unit])
    ? acceptValue({ temperatureValue: value, temperatureUnit: unit })
    : rejectInput(describeRangeError(value, unit));
}
