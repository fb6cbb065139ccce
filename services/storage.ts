import type { PromptRepository } from './promptRepository';
import type { SnapshotRepository } from './snapshotRepository';
import type { TrialRepository } from './trialRepository';

export interface Repositories {
  trials: TrialRepository;
  prompts: PromptRepository;
  snapshots: SnapshotRepository;
  schemaVersion: number;
  /** Deletes all trials, snapshots and prompt edits in one transaction. */
  resetAll(): Promise<void>;
  /** Purges what deletes left in the file of a large log. Slow; never rejects. */
  runDeferredCompaction(): Promise<void>;
}

export interface Storage {
  /** Opens and migrates the database. A failed call can be retried. */
  open(): Promise<Repositories>;
  /** Deletes the database file without reading it. Call after open() fails. */
  deleteDatabase(): Promise<void>;
}

/** The database was written by a later release and has been left untouched. */
export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} exceeds the supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}
