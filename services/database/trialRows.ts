import { getFoodKey, normalizeSearchText } from '../../domain/text';
import type { Trial, TrialSetup } from '../../domain/trial';
import type { ExecuteSql, SqlValue } from './connection';

type BooleanColumn = 'preheat' | 'isPreferred' | 'hasDeletedParent';
type TrialRow = Omit<Trial, BooleanColumn> & Record<BooleanColumn, number>;

/** The columns of a Trial. Column names equal the property names. */
const TRIAL_COLUMNS = `sequence, id, food, applianceLabel, sourceNote,
  temperatureValue, temperatureUnit, durationSec, amount, startingState,
  preheat, preheatMin, basketLoad, midpointAction, midpointNote, status,
  browning, crispness, centerTexture, notes, nextAdjustment, isPreferred,
  parentTrialId, rootTrialId, hasDeletedParent, promptId,
  createdAt, updatedAt, completedAt`;

function convertRowToTrial(row: TrialRow): Trial {
  return {
    ...row,
    preheat: row.preheat === 1,
    isPreferred: row.isPreferred === 1,
    hasDeletedParent: row.hasDeletedParent === 1,
  };
}

/** `clauses` is the SQL that follows `FROM trials`. */
export async function selectTrials(
  execute: ExecuteSql,
  clauses: string,
  parameters: SqlValue[],
): Promise<Trial[]> {
  const rows = await execute<TrialRow>(
    `SELECT ${TRIAL_COLUMNS} FROM trials ${clauses}`,
    parameters,
  );
  return rows.map(convertRowToTrial);
}

export async function findTrial(
  execute: ExecuteSql,
  trialId: string,
): Promise<Trial | null> {
  const [trial] = await selectTrials(execute, 'WHERE id = ?', [trialId]);
  return trial ?? null;
}

export async function findPreferredTrial(
  execute: ExecuteSql,
  food: string,
): Promise<Trial | null> {
  const [trial] = await selectTrials(
    execute,
    'WHERE isPreferred = 1 AND foodKey = ?',
    [getFoodKey(food)],
  );
  return trial ?? null;
}

/** Throws when no trial has `trialId`. */
export async function getTrial(
  execute: ExecuteSql,
  trialId: string,
): Promise<Trial> {
  const trial = await findTrial(execute, trialId);
  if (!trial) {
    throw new Error(`No trial has id ${trialId}`);
  }
  return trial;
}

/** The keys are computed here because SQLite's lower() folds ASCII only. */
export function convertSetupToColumns(
  setup: TrialSetup,
): Record<string, SqlValue> {
  return {
    foodKey: getFoodKey(setup.food),
    foodSearchText: normalizeSearchText(setup.food),
    applianceSearchText: normalizeSearchText(setup.applianceLabel),
    food: setup.food,
    applianceLabel: setup.applianceLabel,
    sourceNote: setup.sourceNote,
    temperatureValue: setup.temperatureValue,
    temperatureUnit: setup.temperatureUnit,
    durationSec: setup.durationSec,
    amount: setup.amount,
    startingState: setup.startingState,
    preheat: Number(setup.preheat),
    preheatMin: setup.preheatMin,
    basketLoad: setup.basketLoad,
    midpointAction: setup.midpointAction,
    midpointNote: setup.midpointNote,
  };
}

/** Runs one statement. Every row must have the columns of the first. */
export async function insertTrialRows(
  execute: ExecuteSql,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const names = Object.keys(rows[0]!);
  const placeholders = `(${names.map(() => '?').join(', ')})`;
  await execute(
    `INSERT INTO trials (${names.join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap(row => names.map(name => row[name]!)),
  );
}

export async function updateTrialRow(
  execute: ExecuteSql,
  trialId: string,
  columns: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  await execute(`UPDATE trials SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    trialId,
  ]);
}
