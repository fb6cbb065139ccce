import type { Temperature } from './trial';

// One step is 1/90 °C, which makes a tenth of a degree a whole number of steps
// in both units and keeps floating-point error out of the comparison.
const STEPS_PER_TENTH = { C: 9, F: 5 };
const FREEZING_POINT = { C: 0, F: 32 };
/** 0.05 °C in steps. */
const EQUALITY_TOLERANCE = 4.5;

function convertToSteps(temperature: Temperature): number {
  const { temperatureValue: value, temperatureUnit: unit } = temperature;
  const tenths = Math.round((value - FREEZING_POINT[unit]) * 10);
  return tenths * STEPS_PER_TENTH[unit];
}

/**
 * Returns b − a in the unit of `a`, rounded to one decimal. Returns 0 exactly
 * when the temperatures differ by less than 0.05 °C.
 */
export function getTemperatureDifference(
  a: Temperature,
  b: Temperature,
): number {
  const steps = convertToSteps(b) - convertToSteps(a);
  if (Math.abs(steps) < EQUALITY_TOLERANCE) {
    return 0;
  }
  return Math.round(steps / STEPS_PER_TENTH[a.temperatureUnit]) / 10;
}
