import type { Trial, TrialResult, TrialSetup } from '../../domain/trial';
import type {
  PreferredConflictResolution,
  TrialWriter,
} from '../trialRepository';
import type { ExecuteSql } from './connection';
import type { Database } from './database';
import { deleteSnapshotRow } from './sqlSnapshotRepository';
import {
  convertSetupToColumns,
  findPreferredTrial,
  getTrial,
  insertTrialRows,
  updateTrialRow,
} from './trialRows';
import { generateUuid } from './uuid';

async function insertDraft(
  execute: ExecuteSql,
  setup: TrialSetup,
  promptId: string | null,
  parent: Trial | null,
): Promise<string> {
  const id = await generateUuid(execute);
  const timestamp = new Date().toISOString();
  await insertTrialRows(execute, [
    {
      ...convertSetupToColumns(setup),
      id,
      parentTrialId: parent?.id ?? null,
      rootTrialId: parent?.rootTrialId ?? id,
      promptId,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
  return id;
}

function setPreferred(
  execute: ExecuteSql,
  trialId: string,
  isPreferred: boolean,
): Promise<void> {
  return updateTrialRow(execute, trialId, { isPreferred: Number(isPreferred) });
}

async function updateSetup(
  execute: ExecuteSql,
  trialId: string,
  setup: TrialSetup,
  resolution: PreferredConflictResolution,
): Promise<void> {
  const trial = await getTrial(execute, trialId);
  if (trial.isPreferred) {
    const current = await findPreferredTrial(execute, setup.food);
    if (current && current.id !== trialId) {
      const unmarkedId = resolution === 'replace' ? current.id : trialId;
      await setPreferred(execute, unmarkedId, false);
    }
  }
  await updateTrialRow(execute, trialId, {
    ...convertSetupToColumns(setup),
    updatedAt: new Date().toISOString(),
  });
  await deleteSnapshotRow(execute, { form: 'setup', trialId });
}

async function saveResult(
  execute: ExecuteSql,
  trialId: string,
  result: TrialResult,
): Promise<void> {
  const trial = await getTrial(execute, trialId);
  const timestamp = new Date().toISOString();
  await updateTrialRow(execute, trialId, {
    status: 'completed',
    browning: result.browning,
    crispness: result.crispness,
    centerTexture: result.centerTexture,
    notes: result.notes,
    nextAdjustment: result.nextAdjustment,
    completedAt: trial.completedAt ?? timestamp,
    updatedAt: timestamp,
  });
  await deleteSnapshotRow(execute, { form: 'result', trialId });
}

async function markPreferred(
  execute: ExecuteSql,
  trialId: string,
): Promise<void> {
  const trial = await getTrial(execute, trialId);
  const current = await findPreferredTrial(execute, trial.food);
  if (current) {
    await setPreferred(execute, current.id, false);
  }
  // The preferredRequiresCompleted constraint rejects a draft.
  await setPreferred(execute, trialId, true);
}

async function deleteTrial(
  execute: ExecuteSql,
  trialId: string,
): Promise<void> {
  const trial = await getTrial(execute, trialId);
  await execute(
    'UPDATE trials SET parentTrialId = ?, hasDeletedParent = 1 WHERE parentTrialId = ?',
    [trial.parentTrialId, trialId],
  );
  const [newRoot] = await execute<{ id: string }>(
    'SELECT id FROM trials WHERE rootTrialId = ? AND id <> ? ORDER BY sequence LIMIT 1',
    [trialId, trialId],
  );
  if (newRoot) {
    await execute('UPDATE trials SET rootTrialId = ? WHERE rootTrialId = ?', [
      newRoot.id,
      trialId,
    ]);
  }
  await execute('DELETE FROM trials WHERE id = ?', [trialId]);
}

export function createSqlTrialWriter({
  write,
  writeAndCompact,
}: Database): TrialWriter {
  return {
    createTrial: (setup, promptId = null) =>
      write(async execute => {
        await deleteSnapshotRow(execute, { form: 'setup', trialId: null });
        return insertDraft(execute, setup, promptId, null);
      }),

    updateSetup: (trialId, setup, resolution = 'keepCurrent') =>
      write(execute => updateSetup(execute, trialId, setup, resolution)),

    saveResult: (trialId, result) =>
      write(execute => saveResult(execute, trialId, result)),

    cloneTrial: trialId =>
      write(async execute => {
        const parent = await getTrial(execute, trialId);
        return insertDraft(execute, parent, parent.promptId, parent);
      }),

    markPreferred: trialId => write(execute => markPreferred(execute, trialId)),

    unmarkPreferred: trialId =>
      write(execute => setPreferred(execute, trialId, false)),

    deleteTrial: trialId =>
      writeAndCompact(execute => deleteTrial(execute, trialId)),
  };
}
