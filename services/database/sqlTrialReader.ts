import { normalizeSearchText } from '../../domain/text';
import type {
  NameField,
  TrialCounts,
  TrialDetail,
  TrialReader,
} from '../trialRepository';
import type { ExecuteSql } from './connection';
import type { Database } from './database';
import { selectCandidatePage, selectTrialPage } from './trialPages';
import {
  findPreferredTrial,
  findTrial,
  getTrial,
  selectTrials,
} from './trialRows';

const SUGGESTION_LIMIT = 5;

const SEARCH_COLUMNS: Record<NameField, string> = {
  food: 'foodSearchText',
  applianceLabel: 'applianceSearchText',
};

async function selectNameSuggestions(
  execute: ExecuteSql,
  field: NameField,
  text: string,
): Promise<string[]> {
  const searchColumn = SEARCH_COLUMNS[field];
  const rows = await execute<{ name: string }>(
    `SELECT ${field} AS name FROM trials
     WHERE sequence IN (
       SELECT max(sequence) AS newestSequence FROM trials
       WHERE ${searchColumn} <> '' AND instr(${searchColumn}, ?)
       GROUP BY ${searchColumn} ORDER BY newestSequence DESC LIMIT ?
     )
     ORDER BY sequence DESC`,
    [normalizeSearchText(text), SUGGESTION_LIMIT],
  );
  return rows.map(row => row.name);
}

async function selectCounts(execute: ExecuteSql): Promise<TrialCounts> {
  const [counts] = await execute<TrialCounts>(
    `SELECT (SELECT count(*) FROM trials) AS totalCount,
            (SELECT count(*) FROM trials WHERE isPreferred = 1) AS preferredCount`,
  );
  return counts!;
}

async function selectDetail(
  execute: ExecuteSql,
  trialId: string,
): Promise<TrialDetail | null> {
  const trial = await findTrial(execute, trialId);
  if (!trial) {
    return null;
  }
  const parent =
    trial.parentTrialId === null
      ? null
      : await findTrial(execute, trial.parentTrialId);
  const [children] = await execute<{ childCount: number }>(
    'SELECT count(*) AS childCount FROM trials WHERE parentTrialId = ?',
    [trialId],
  );
  return { trial, parent, childCount: children!.childCount };
}

export function createSqlTrialReader({ read }: Database): TrialReader {
  return {
    listTrials: request =>
      read(execute => selectTrialPage(execute, request.filter, request)),

    listComparisonCandidates: request =>
      read(async execute => {
        const trial = await getTrial(execute, request.trialId);
        return selectCandidatePage(execute, trial, request);
      }),

    listLineageMembers: trialId =>
      read(execute =>
        selectTrials(
          execute,
          `WHERE rootTrialId = (SELECT rootTrialId FROM trials WHERE id = ?)
           ORDER BY sequence`,
          [trialId],
        ),
      ),

    listNameSuggestions: (field, text) =>
      read(execute => selectNameSuggestions(execute, field, text)),

    countTrials: () => read(selectCounts),

    findTrialDetail: trialId => read(execute => selectDetail(execute, trialId)),

    findPreferredTrial: food =>
      read(execute => findPreferredTrial(execute, food)),
  };
}
