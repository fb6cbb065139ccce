interface Range {
  min: number;
  max: number;
}

/** The numeric ranges catch typing mistakes and imply no recommendation. */
export const LIMITS = {
  temperature: { C: { min: 50, max: 300 }, F: { min: 120, max: 570 } },
  durationSec: { min: 30, max: 3 * 60 * 60 },
  preheatMin: { min: 0, max: 30 },
  /** Maximum lengths in Unicode code points, after trimming. */
  textLength: {
    food: 80,
    applianceLabel: 60,
    sourceNote: 200,
    amount: 60,
    midpointNote: 120,
    notes: 2000,
    nextAdjustment: 500,
    title: 60,
    hint: 200,
  },
} as const;

export type TextKey = keyof typeof LIMITS.textLength;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
