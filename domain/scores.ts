import type { Score, ScoreKey, TrialScores } from './trial';

export interface ScoreField {
  key: ScoreKey;
  label: string;
  shortLabel: string;
}

export const SCORE_FIELDS: ScoreField[] = [
  { key: 'browning', label: 'Browning', shortLabel: 'Browning' },
  { key: 'crispness', label: 'Crispness', shortLabel: 'Crispness' },
  { key: 'centerTexture', label: 'Center texture', shortLabel: 'Center' },
];

export const SCORE_VALUES: Score[] = [1, 2, 3, 4, 5];

/** A score rates how close the result came to what the cook aimed for. */
export const SCORE_LABELS: Record<Score, string> = {
  1: 'Far off',
  2: 'Not there',
  3: 'Okay',
  4: 'Close',
  5: 'Just right',
};

export function listUnscoredFields(scores: TrialScores): ScoreField[] {
  return SCORE_FIELDS.filter(field => scores[field.key] === null);
}

/** Returns the mean with one decimal, or null while a score is missing. */
export function formatAverageScore(scores: TrialScores): string | null {
  const { browning, crispness, centerTexture } = scores;
  if (browning === null || crispness === null || centerTexture === null) {
    return null;
  }
  return ((browning + crispness + centerTexture) / 3).toFixed(1);
}
