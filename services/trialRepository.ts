import type {
  Trial,
  TrialFilter,
  TrialResult,
  TrialSetup,
} from '../domain/trial';

export interface TrialPage {
  trials: Trial[];
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: number | null;
}

export interface PageRequest {
  searchText: string;
  /** Null for the first page. */
  cursor: number | null;
}

export interface TrialDetail {
  trial: Trial;
  parent: Trial | null;
  childCount: number;
}

export interface TrialCounts {
  totalCount: number;
  preferredCount: number;
}

export type NameField = 'food' | 'applianceLabel';

/** Which trial stays preferred when an edit gives two the same food key. */
export type PreferredConflictResolution = 'replace' | 'keepCurrent';

export interface TrialReader {
  /** Newest first. */
  listTrials(
    request: PageRequest & { filter: TrialFilter },
  ): Promise<TrialPage>;
  /** The other trials: the parent, then the same food, then the rest. */
  listComparisonCandidates(
    request: PageRequest & { trialId: string },
  ): Promise<TrialPage>;
  /** Every trial that shares a root with `trialId`, oldest first. */
  listLineageMembers(trialId: string): Promise<Trial[]>;
  /** Up to five distinct names that contain `text`, most recent first. */
  listNameSuggestions(field: NameField, text: string): Promise<string[]>;
  countTrials(): Promise<TrialCounts>;
  findTrialDetail(trialId: string): Promise<TrialDetail | null>;
  findPreferredTrial(food: string): Promise<Trial | null>;
}

/**
 * Each method is one transaction, which rolls back and rejects on failure.
 * Saving a form also deletes that form's snapshot.
 */
export interface TrialWriter {
  /** Resolves to the ID of the new draft. */
  createTrial(setup: TrialSetup, promptId?: string | null): Promise<string>;
  /** `resolution` defaults to 'keepCurrent'. */
  updateSetup(
    trialId: string,
    setup: TrialSetup,
    resolution?: PreferredConflictResolution,
  ): Promise<void>;
  /** Completes a draft, or replaces the result of a completed trial. */
  saveResult(trialId: string, result: TrialResult): Promise<void>;
  /** Resolves to the ID of the new draft. */
  cloneTrial(trialId: string): Promise<string>;
  /** Unmarks any other trial with the same food key. Rejects for a draft. */
  markPreferred(trialId: string): Promise<void>;
  unmarkPreferred(trialId: string): Promise<void>;
  /** Re-parents the trial's children and reassigns the lineage's root. */
  deleteTrial(trialId: string): Promise<void>;
}

export type TrialRepository = TrialReader & TrialWriter;
