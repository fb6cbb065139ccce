import { buildSetup } from '../test/factories';
import {
  formatCount,
  formatDuration,
  formatPreheat,
  formatShortDuration,
  formatSigned,
  formatTemperatureAndDuration,
  joinParts,
} from './formatting';

test.each([
  [45, '00:45'],
  [720, '12:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [5400, '1:30:00'],
])('formatDuration shows %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [150, '2:30'],
  [600, '10:00'],
  [3605, '1:00:05'],
])('formatShortDuration shows %d seconds as %s', (durationSec, expected) => {
  expect(formatShortDuration(durationSec)).toBe(expected);
});

test.each([
  [4.4, '+4.4'],
  [-8, '\u22128'],
  [0, '0'],
  [-0, '0'],
])('formatSigned shows %d as %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

test.each([
  [false, null, 'No'],
  [true, null, 'Yes'],
  [true, 0, 'Yes, 0\u00a0min'],
])('formatPreheat shows %j, %j as %s', (preheat, preheatMin, expected) => {
  expect(formatPreheat(buildSetup({ preheat, preheatMin }))).toBe(expected);
});

test.each([
  [0, '0 trials'],
  [1, '1 trial'],
  [2, '2 trials'],
])('formatCount shows %d as %s', (count, expected) => {
  expect(formatCount(count, 'trial')).toBe(expected);
});

test('joinParts skips empty parts', () => {
  expect(joinParts('Wings', '', 'Today')).toBe('Wings · Today');
});

test('formatTemperatureAndDuration shows the temperature as entered', () => {
  const setup = buildSetup({ temperatureValue: 392.5, temperatureUnit: 'F' });

  expect(formatTemperatureAndDuration(setup)).toBe('392.5\u00a0°F · 12:00');
});
