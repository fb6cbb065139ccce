import type {
  SnapshotForm,
  SnapshotInputs,
  SnapshotKey,
  SnapshotSummary,
} from '../domain/snapshot';

/** Unsaved form input, kept in case the phone terminates the app. */
export interface SnapshotRepository {
  findSnapshot<Form extends SnapshotForm>(
    key: SnapshotKey<Form>,
  ): Promise<SnapshotInputs[Form] | null>;
  findNewestSnapshot(): Promise<SnapshotSummary | null>;
  /** Replaces the snapshot stored under `key`. */
  saveSnapshot<Form extends SnapshotForm>(
    key: SnapshotKey<Form>,
    input: SnapshotInputs[Form],
  ): Promise<void>;
  deleteSnapshot(key: SnapshotKey): Promise<void>;
}
