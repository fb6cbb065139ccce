import { LIMITS, type TextKey } from '../../domain/limits';
import type { SampleTrial } from './sampleTrial';

function repeatToLimit(key: TextKey, phrase: string): string {
  const length = LIMITS.textLength[key];
  return ''.padEnd(length, `${phrase} `).trim();
}

/** Every text at its maximum length, and the widest numbers. */
export const LONG_TEXT_SAMPLE: SampleTrial[] = [
  {
    key: 'original',
    daysAgo: 400,
    setup: {
      food: repeatToLimit('food', 'Double-breaded buttermilk cauliflower'),
      applianceLabel: repeatToLimit(
        'applianceLabel',
        'The big countertop oven upstairs',
      ),
      sourceNote: repeatToLimit(
        'sourceNote',
        'From the card in the recipe tin.',
      ),
      amount: repeatToLimit('amount', 'Two large heads in florets'),
      midpointNote: repeatToLimit(
        'midpointNote',
        'Swap the trays and turn each piece.',
      ),
      temperatureValue: 569.5,
      temperatureUnit: 'F',
      durationSec: LIMITS.durationSec.max,
      startingState: 'room_temp',
      preheat: true,
      preheatMin: LIMITS.preheatMin.max,
    },
    result: {
      browning: 5,
      crispness: 4,
      centerTexture: 1,
      notes: repeatToLimit(
        'notes',
        'The edges were done long before the stems.',
      ),
      nextAdjustment: repeatToLimit('nextAdjustment', 'Cut the stems smaller.'),
    },
    isPreferred: true,
  },
  {
    cloneOf: 'original',
    daysAgo: 0,
    setup: {
      temperatureValue: 182.5,
      temperatureUnit: 'C',
      durationSec: LIMITS.durationSec.min,
      sourceNote: '',
      startingState: 'other',
      basketLoad: 'slight_overlap',
    },
  },
];

/** `getParentIndex` gives the index of the trial that each later one clones. */
function createLineage(
  trialCount: number,
  getParentIndex: (index: number) => number,
): SampleTrial[] {
  return Array.from({ length: trialCount }, (_, index) => ({
    key: String(index),
    cloneOf: index === 0 ? undefined : String(getParentIndex(index)),
    daysAgo: trialCount - index - 1,
    setup: { durationSec: 600 + index * 5 },
    result: { browning: 4, crispness: 3, centerTexture: index % 2 ? 5 : 3 },
  }));
}

export const CHAIN_SAMPLE = createLineage(201, index => index - 1);

export const SIBLINGS_SAMPLE = createLineage(51, () => 0);

/** A chain of seven whose members are each cloned again, nesting six levels. */
export const BRANCHES_SAMPLE = createLineage(13, index =>
  index <= 6 ? index - 1 : 12 - index,
);
