import type {
  SnapshotForm,
  SnapshotInputs,
  SnapshotKey,
} from '../domain/snapshot';
import type { SnapshotRepository } from './snapshotRepository';

export const SNAPSHOT_DELAY_MS = 400;

export interface SnapshotWriter {
  /** Writes the form's input within SNAPSHOT_DELAY_MS. */
  scheduleWrite(): void;
  /** Writes the form's input at once, if it changed since the last write. */
  flushWrite(): void;
  /**
   * Runs the write that ends the form and deletes its snapshot. No snapshot is
   * written from then on, unless `write` rejects.
   */
  runFinalWrite<Result>(write: () => Promise<Result>): Promise<Result>;
}

/** The first value of `getInput` is the unchanged form, which has no snapshot. */
export function createSnapshotWriter<Form extends SnapshotForm>(
  snapshots: Pick<SnapshotRepository, 'saveSnapshot' | 'deleteSnapshot'>,
  key: SnapshotKey<Form>,
  getInput: () => SnapshotInputs[Form],
): SnapshotWriter {
  const initialJson = JSON.stringify(getInput());
  let writtenJson: string | null = initialJson;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function cancelWrite(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function flushWrite(): void {
    cancelWrite();
    const input = getInput();
    const json = JSON.stringify(input);
    if (isStopped || json === writtenJson) {
      return;
    }
    writtenJson = json;
    const write =
      json === initialJson
        ? snapshots.deleteSnapshot(key)
        : snapshots.saveSnapshot(key, input);
    // A failure must not interrupt typing; the next flush retries.
    write.catch(() => {
      writtenJson = null;
    });
  }

  function scheduleWrite(): void {
    timeoutId ??= setTimeout(flushWrite, SNAPSHOT_DELAY_MS);
  }

  async function runFinalWrite<Result>(
    write: () => Promise<Result>,
  ): Promise<Result> {
    isStopped = true;
    cancelWrite();
    try {
      return await write();
    } catch (error) {
      isStopped = false;
      scheduleWrite();
      throw error;
    }
  }

  return { scheduleWrite, flushWrite, runFinalWrite };
}
