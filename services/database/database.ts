import { compactSmallDatabase } from './compaction';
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
  /** Like `write`, then removes leftover copies of deleted text from the file. */
  writeAndCompact(operation: Operation<void>): Promise<void>;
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

  function enqueueOperation<Result>(
    operation: Operation<Result>,
  ): Promise<Result> {
    const result = queueTail.then(() => operation(execute));
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    read: enqueueOperation,
    write: operation =>
      enqueueOperation(() => runTransaction(execute, operation)),
    writeAndCompact: operation =>
      enqueueOperation(async () => {
        await runTransaction(execute, operation);
        // The write is committed, so a failed compaction must not reject it.
        await compactSmallDatabase(execute).catch(() => {});
      }),
  };
}
