import type { SnapshotKey, SnapshotSummary } from '../../domain/snapshot';
import type { SnapshotRepository } from '../snapshotRepository';
import type { ExecuteSql } from './connection';
import type { Database } from './database';

export async function deleteSnapshotRow(
  execute: ExecuteSql,
  { form, trialId }: SnapshotKey,
): Promise<void> {
  await execute('DELETE FROM snapshots WHERE form = ? AND trialId IS ?', [
    form,
    trialId,
  ]);
}

export function createSqlSnapshotRepository({
  read,
  write,
}: Database): SnapshotRepository {
  return {
    findSnapshot: ({ form, trialId }) =>
      read(async execute => {
        const [row] = await execute<{ input: string }>(
          'SELECT input FROM snapshots WHERE form = ? AND trialId IS ?',
          [form, trialId],
        );
        return row ? JSON.parse(row.input) : null;
      }),

    findNewestSnapshot: () =>
      read(async execute => {
        const [summary] = await execute<SnapshotSummary>(
          `SELECT form, trialId, snapshots.updatedAt AS updatedAt,
                  coalesce(trials.food, input ->> 'food') AS food,
                  input ->> 'promptId' AS promptId
           FROM snapshots LEFT JOIN trials ON trials.id = trialId
           ORDER BY snapshots.sequence DESC LIMIT 1`,
        );
        return summary ?? null;
      }),

    saveSnapshot: ({ form, trialId }, input) =>
      write(async execute => {
        // REPLACE assigns a new sequence, which makes this the newest snapshot.
        await execute(
          'REPLACE INTO snapshots (form, trialId, input, updatedAt) VALUES (?, ?, ?, ?)',
          [form, trialId, JSON.stringify(input), new Date().toISOString()],
        );
      }),

    deleteSnapshot: key => write(execute => deleteSnapshotRow(execute, key)),
  };
}
