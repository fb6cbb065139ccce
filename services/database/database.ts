import { compactDatabase, isSmallDatabase } from './compaction';
import type { ExecuteSql, SqlConnection } from './connection';

type Operation<Result> = (execute: ExecuteSql) => Promise<Result>;

/**
 * Runs operations one at a time, so that no read sees uncommitted rows. An
 * operation must use its `execute` argument: a nested call would deadlock.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction; rolls back and rethrows on failure. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /**
   * Like `write`, then removes leftover copies of deleted text from the file.
   * A large database leaves that step to `runDeferredCompaction`.
   */
  writeAndCompact(operation: Operation<void>): Promise<void>;
  runDeferredCompaction(): Promise<void>;
}

export async function runTransaction<Result>(
  execute: ExecuteSql,
  operation: Operation<Result>,
): Promise<Result> {
  try {
    await execute('BEGIN IMMEDIATE');
    const result = await operation(execute);
    await execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back
    // and ROLLBACK fails. The original error is the one to report.
    await execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

export function createDatabase({ execute }: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  let isCompactionPending = false;

  function enqueueOperation<Result>(
    operation: Operation<Result>,
  ): Promise<Result> {
    const result = queueTail.then(() => operation(execute));
    queueTail = result.catch(() => {});
    return result;
  }

  async function compactIfPending(): Promise<void> {
    if (!isCompactionPending) {
      return;
    }
    try {
      await compactDatabase(execute);
      isCompactionPending = false;
    } catch {
      // The deletion itself is committed, and the compaction stays pending.
    }
  }

  return {
    read: enqueueOperation,
    write: operation =>
      enqueueOperation(() => runTransaction(execute, operation)),
    writeAndCompact: operation =>
      enqueueOperation(async () => {
        await runTransaction(execute, operation);
        isCompactionPending = true;
        if (await isSmallDatabase(execute).catch(() => false)) {
          await compactIfPending();
        }
      }),
    runDeferredCompaction: () => enqueueOperation(compactIfPending),
  };
}
