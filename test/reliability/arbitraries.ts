import fc from 'fast-check';
import { LIMITS } from '../../domain/limits';
import {
  BASKET_LOAD_LABELS,
  MIDPOINT_ACTION_LABELS,
  STARTING_STATE_LABELS,
} from '../../domain/options';

/** Fixed, so that a failure in CI is reproducible. */
export const SEED = 20270110;

/** Few food keys in several spellings, so that preferred trials collide. */
const FOODS = ['Wings', 'WINGS', 'Jalape\u00f1o', 'Jalapen\u0303o', 'Tofu'];

const text = fc.constantFrom('', 'Ninja', `100% "Joe's" <b>`, '🍗 فلافل');
const score = fc.integer({ min: 1, max: 5 });

function createKeyArbitrary(labels) {
  return fc.constantFrom(...Object.keys(labels));
}

const temperature = fc.constantFrom('C', 'F').chain(temperatureUnit => {
  const { min, max } = LIMITS.temperature[temperatureUnit];
  return fc
    .integer({ min: min * 10, max: max * 10 })
    .map(tenths => ({ temperatureValue: tenths / 10, temperatureUnit }));
});

const preheat = fc.oneof(
  fc.constant({ preheat: false, preheatMin: null }),
  fc.record({
    preheat: fc.constant(true),
    preheatMin: fc.option(fc.integer(LIMITS.preheatMin)),
  }),
);

const otherSetupValues = fc.record({
  food: fc.constantFrom(...FOODS),
  applianceLabel: text,
  sourceNote: text,
  durationSec: fc.integer(LIMITS.durationSec),
  amount: text,
  startingState: createKeyArbitrary(STARTING_STATE_LABELS),
  basketLoad: createKeyArbitrary(BASKET_LOAD_LABELS),
  midpointAction: createKeyArbitrary(MIDPOINT_ACTION_LABELS),
  midpointNote: text,
});

export const setupArbitrary = fc
  .tuple(temperature, preheat, otherSetupValues)
  .map(parts => Object.assign({}, ...parts));

export const resultArbitrary = fc.record({
  browning: score,
  crispness: score,
  centerTexture: score,
  notes: text,
  nextAdjustment: text,
});
