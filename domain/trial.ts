export type TemperatureUnit = 'C' | 'F';
export type StartingState = 'frozen' | 'refrigerated' | 'room_temp' | 'other';
export type BasketLoad =
  'single_layer' | 'slight_overlap' | 'crowded' | 'other';
export type MidpointAction = 'none' | 'shake' | 'flip' | 'rotate' | 'other';
export type TrialStatus = 'draft' | 'completed';
export type TrialFilter = 'all' | 'drafts' | 'completed' | 'preferred';
export type Score = 1 | 2 | 3 | 4 | 5;
export type ScoreKey = 'browning' | 'crispness' | 'centerTexture';

/** The three scores, each null until the trial is completed. */
export type TrialScores = Record<ScoreKey, Score | null>;

export interface Temperature {
  temperatureValue: number;
  temperatureUnit: TemperatureUnit;
}

/** The values that the trial form records and a clone copies. */
export interface TrialSetup extends Temperature {
  food: string;
  applianceLabel: string;
  sourceNote: string;
  durationSec: number;
  amount: string;
  startingState: StartingState;
  preheat: boolean;
  preheatMin: number | null;
  basketLoad: BasketLoad;
  midpointAction: MidpointAction;
  midpointNote: string;
}

/** The values that the result form records. */
export interface TrialResult extends Record<ScoreKey, Score> {
  notes: string;
  nextAdjustment: string;
}

export interface Trial extends TrialSetup, TrialScores {
  id: string;
  /** Insertion order. Defines older and newer independently of the clock. */
  sequence: number;
  status: TrialStatus;
  notes: string;
  nextAdjustment: string;
  isPreferred: boolean;
  parentTrialId: string | null;
  rootTrialId: string;
  /** True once the trial that this one was cloned from has been deleted. */
  hasDeletedParent: boolean;
  promptId: string | null;
  createdAt: string;
  updatedAt: string;
  completedAt: string | null;
}
