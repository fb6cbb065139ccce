import fc from 'fast-check';
import { compareScores, compareSetups } from '../../domain/comparison';
import { getTemperatureDifference } from '../../domain/temperature';
import { buildTrial } from '../factories';
import { resultArbitrary, SEED, setupArbitrary } from './arbitraries';

fc.configureGlobal({ seed: SEED, numRuns: 1000 });

const trialArbitrary = fc
  .tuple(setupArbitrary, fc.option(resultArbitrary))
  .map(([setup, result]) => buildTrial({ ...setup, ...result }));

/** A value in °C and one within 0.3 °F of it, around the equality threshold. */
const closeTemperatures = fc
  .tuple(fc.integer({ min: 500, max: 2980 }), fc.integer({ min: -3, max: 3 }))
  .map(([celsiusTenths, offsetTenths]) => [
    buildTrial({ temperatureValue: celsiusTenths / 10, temperatureUnit: 'C' }),
    buildTrial({
      temperatureValue:
        (Math.round(celsiusTenths * 1.8) + 320 + offsetTenths) / 10,
      temperatureUnit: 'F',
    }),
  ]);

const trialPairs = fc.oneof(
  fc.tuple(trialArbitrary, trialArbitrary),
  closeTemperatures,
);

function compareTrials(a, b) {
  return [...compareSetups(a, b), ...compareScores(a, b)];
}

function listSigns(rows) {
  return rows.map(row => row.difference?.match(/^[+−]?/)[0] ?? null);
}

function convertTemperature({ temperatureValue, temperatureUnit }, unit) {
  if (temperatureUnit === unit) {
    return temperatureValue;
  }
  return unit === 'C'
    ? (temperatureValue - 32) / 1.8
    : temperatureValue * 1.8 + 32;
}

test('swapping A and B keeps the highlights', () => {
  fc.assert(
    fc.property(trialPairs, ([a, b]) => {
      expect(compareTrials(b, a).map(row => row.isDifferent)).toEqual(
        compareTrials(a, b).map(row => row.isDifferent),
      );
    }),
  );
});

test('swapping A and B reverses the signs', () => {
  const oppositeSigns = { '+': '−', '−': '+' };
  fc.assert(
    fc.property(trialPairs, ([a, b]) => {
      expect(listSigns(compareTrials(b, a))).toEqual(
        listSigns(compareTrials(a, b)).map(sign => oppositeSigns[sign] ?? sign),
      );
    }),
  );
});

test('a trial does not differ from itself', () => {
  fc.assert(
    fc.property(trialArbitrary, trial => {
      expect(
        compareTrials(trial, trial).filter(row => row.isDifferent),
      ).toEqual([]);
    }),
  );
});

test('a difference has one decimal at most, and a sign only when highlighted', () => {
  fc.assert(
    fc.property(trialPairs, ([a, b]) => {
      for (const row of compareTrials(a, b).filter(
        ({ difference }) => difference,
      )) {
        expect(row.difference).not.toMatch(/\.\d\d|-|NaN/);
        expect(row.difference).toMatch(row.isDifferent ? /^[+−].*[1-9]/ : /^0/);
      }
    }),
  );
});

test('temperatures are equal below 0.05 °C, and otherwise differ by B − A', () => {
  fc.assert(
    fc.property(trialPairs, ([a, b]) => {
      const celsiusGap =
        convertTemperature(b, 'C') - convertTemperature(a, 'C');
      const exact =
        convertTemperature(b, a.temperatureUnit) - a.temperatureValue;
      expect(getTemperatureDifference(a, b)).toBe(
        Math.abs(celsiusGap) < 0.05 ? 0 : Number(exact.toFixed(1)),
      );
    }),
  );
});
