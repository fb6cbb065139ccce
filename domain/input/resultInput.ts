import type {
  Score,
  ScoreKey,
  Trial,
  TrialResult,
  TrialScores,
} from '../trial';
import {
  acceptValue,
  createTextParser,
  rejectInput,
  type FieldParsers,
  type ParseResult,
} from './parsing';

/** The result form's values as typed. Form snapshots store this shape. */
export interface ResultInput extends TrialScores {
  notes: string;
  nextAdjustment: string;
}

function createScoreParser(
  key: ScoreKey,
): (score: Score | null) => ParseResult<Partial<TrialResult>> {
  return score =>
    score === null
      ? rejectInput('Pick a score.')
      : acceptValue({ [key]: score });
}

export const RESULT_PARSERS: FieldParsers<ResultInput, TrialResult> = {
  browning: createScoreParser('browning'),
  crispness: createScoreParser('crispness'),
  centerTexture: createScoreParser('centerTexture'),
  notes: createTextParser('notes'),
  nextAdjustment: createTextParser('nextAdjustment'),
};

export function createResultInput(trial: Trial): ResultInput {
  const { browning, crispness, centerTexture, notes, nextAdjustment } = trial;
  return { browning, crispness, centerTexture, notes, nextAdjustment };
}
