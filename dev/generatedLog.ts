import defaultPrompts from '../assets/prompts.json';
import { SCORE_VALUES } from '../domain/scores';
import { getFoodKey } from '../domain/text';
import type { Trial, TrialSetup } from '../domain/trial';
import type { ExecuteSql, SqlValue } from '../services/database/connection';
import { runTransaction } from '../services/database/database';
import {
  convertSetupToColumns,
  insertTrialRows,
} from '../services/database/trialRows';

const FOODS = [
  ...defaultPrompts.map(prompt => prompt.title),
  ...['Jalapeño poppers', 'Trader Joe’s gyoza', 'Sweet potato fries'],
  ...['Falafel', 'Shrimp', 'Onion rings', 'Cauliflower', 'Chickpeas'],
  ...['Halloumi', 'Sausages', 'Meatballs', 'Green beans', 'Hash browns'],
  ...['Garlic bread', 'Corn ribs', 'Croutons', 'Samosas', 'Churros'],
];
const APPLIANCES = ['Ninja dual', 'Cosori 5.5 L', 'Philips XXL', 'Vortex', ''];
const SOURCE_NOTES = ['Bag directions', 'Store brand', 'Family recipe', ''];
const AMOUNTS = ['300 g', '500 g', '12 pieces', 'Half a bag', ''];
const MIDPOINT_NOTES = ['Halfway through', 'Twice, with more oil', '', ''];
const NOTES = [
  'Good color on top, but the pieces in the middle stayed soft.',
  'Edges got dark before the center was ready. Patting dry helped.',
  'Very close. Stayed crisp on the plate and everyone asked for more.',
  '',
];
const ADJUSTMENTS = ['Lower and longer', 'Shake twice', 'Smaller batch', ''];

const INSERT_BATCH_SIZE = 50;
const CLONE_PROBABILITY = 0.5;
const DRAFT_PROBABILITY = 0.2;
const NEWEST_TIME_MS = Date.UTC(2026, 0, 1, 18);
const TRIAL_INTERVAL_MS = 5 * 60 * 60 * 1000;

interface Random {
  /** Returns an integer from `min` to `max` inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickBoolean(probability: number): boolean;
}

/** The Park–Miller generator: the same `seed` gives the same values. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;

  function pickFraction(): number {
    state = (state * 48271) % modulus;
    return state / modulus;
  }
  function pickInteger(min: number, max: number): number {
    return min + Math.floor(pickFraction() * (max - min + 1));
  }

  return {
    pickInteger,
    pickItem: items => items[pickInteger(0, items.length - 1)]!,
    pickBoolean: probability => pickFraction() < probability,
  };
}

function generateId({ pickInteger }: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    pickInteger(0, 15).toString(16),
  );
}

function generateSetup(random: Random, food: string): TrialSetup {
  const { pickInteger, pickItem, pickBoolean } = random;
  const isCelsius = pickBoolean(0.7);
  const preheat = pickBoolean(0.4);
  return {
    food,
    applianceLabel: pickItem(APPLIANCES),
    sourceNote: pickItem(SOURCE_NOTES),
    temperatureValue:
      5 * (isCelsius ? pickInteger(32, 42) : pickInteger(64, 82)),
    temperatureUnit: isCelsius ? 'C' : 'F',
    durationSec: 30 * pickInteger(10, 50),
    amount: pickItem(AMOUNTS),
    startingState: pickItem(['frozen', 'refrigerated', 'room_temp', 'other']),
    preheat,
    preheatMin: preheat ? pickItem([3, 5, null]) : null,
    basketLoad: pickItem(['single_layer', 'slight_overlap', 'crowded']),
    midpointAction: pickItem(['none', 'shake', 'flip', 'rotate']),
    midpointNote: pickItem(MIDPOINT_NOTES),
  };
}

function generateDraft(
  random: Random,
  setup: TrialSetup,
  parent: Trial | null,
  { sequence, createdAt }: Pick<Trial, 'sequence' | 'createdAt'>,
): Trial {
  const id = generateId(random);
  return {
    // A clone keeps its parent's setup except for the duration.
    ...(parent ?? setup),
    durationSec: setup.durationSec,
    id,
    sequence,
    status: 'draft',
    browning: null,
    crispness: null,
    centerTexture: null,
    notes: '',
    nextAdjustment: '',
    isPreferred: false,
    parentTrialId: parent?.id ?? null,
    rootTrialId: parent?.rootTrialId ?? id,
    hasDeletedParent: false,
    promptId: null,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
  };
}

function completeDraft({ pickItem }: Random, draft: Trial): Trial {
  return {
    ...draft,
    status: 'completed',
    browning: pickItem(SCORE_VALUES),
    crispness: pickItem(SCORE_VALUES),
    centerTexture: pickItem(SCORE_VALUES),
    notes: pickItem(NOTES),
    nextAdjustment: pickItem(ADJUSTMENTS),
    completedAt: draft.createdAt,
  };
}

/** Marks the newest completed trial of each food key as preferred. */
export function markNewestPreferred(trials: Trial[]): Trial[] {
  const preferredByFoodKey = new Map(
    trials
      .filter(trial => trial.status === 'completed')
      .map(trial => [getFoodKey(trial.food), trial]),
  );
  const preferredTrials = new Set(preferredByFoodKey.values());
  return trials.map(trial => ({
    ...trial,
    isPreferred: preferredTrials.has(trial),
  }));
}

/** Returns a log, oldest first, that depends only on the arguments. */
export function generateTrials(trialCount: number, seed = 1): Trial[] {
  const random = createRandom(seed);
  const recentTrialsByFood = new Map<string, Trial[]>();
  const trials: Trial[] = [];
  for (let sequence = 1; sequence <= trialCount; sequence++) {
    const food = sequence === 1 ? 'Wings' : random.pickItem(FOODS);
    const recentTrials = recentTrialsByFood.get(food) ?? [];
    const isClone =
      recentTrials.length > 0 && random.pickBoolean(CLONE_PROBABILITY);
    const ageMs = (trialCount - sequence) * TRIAL_INTERVAL_MS;
    const draft = generateDraft(
      random,
      generateSetup(random, food),
      isClone ? random.pickItem(recentTrials) : null,
      { sequence, createdAt: new Date(NEWEST_TIME_MS - ageMs).toISOString() },
    );
    const trial = random.pickBoolean(DRAFT_PROBABILITY)
      ? draft
      : completeDraft(random, draft);
    recentTrialsByFood.set(food, [...recentTrials.slice(-1), trial]);
    trials.push(trial);
  }
  return markNewestPreferred(trials);
}

function convertTrialToColumns(trial: Trial): Record<string, SqlValue> {
  return {
    ...trial,
    ...convertSetupToColumns(trial),
    preheat: Number(trial.preheat),
    isPreferred: Number(trial.isPreferred),
    hasDeletedParent: Number(trial.hasDeletedParent),
  };
}

/** Inserts `trials`, sorted oldest first, in one transaction. */
export function insertTrials(
  execute: ExecuteSql,
  trials: Trial[],
): Promise<void> {
  return runTransaction(execute, async () => {
    for (let index = 0; index < trials.length; index += INSERT_BATCH_SIZE) {
      const batch = trials.slice(index, index + INSERT_BATCH_SIZE);
      await insertTrialRows(execute, batch.map(convertTrialToColumns));
    }
  });
}

/** The database must be migrated and hold no trials. */
export function insertGeneratedTrials(
  execute: ExecuteSql,
  trialCount: number,
  seed?: number,
): Promise<void> {
  return insertTrials(execute, generateTrials(trialCount, seed));
}
