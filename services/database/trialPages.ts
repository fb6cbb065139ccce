import { getFoodKey, splitSearchTerms } from '../../domain/text';
import type { Trial, TrialFilter } from '../../domain/trial';
import type { PageRequest, TrialPage } from '../trialRepository';
import type { ExecuteSql, SqlValue } from './connection';
import { selectTrials } from './trialRows';

export const PAGE_SIZE = 20;

/** One extra row shows whether another page follows. */
const ROW_LIMIT = PAGE_SIZE + 1;

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

const FILTER_SQL: Record<TrialFilter, string> = {
  all: 'TRUE',
  drafts: "status = 'draft'",
  completed: "status = 'completed'",
  preferred: 'isPreferred = 1',
};

/** Every term must occur in the food or the appliance. instr() has no wildcards. */
function createSearchConditions(searchText: string): Condition[] {
  return splitSearchTerms(searchText).map(term => ({
    sql: '(instr(foodSearchText, ?) OR instr(applianceSearchText, ?))',
    parameters: [term, term],
  }));
}

function selectNewestFirst(
  execute: ExecuteSql,
  conditions: Condition[],
  limit: number,
  indexClause = '',
): Promise<Trial[]> {
  const where = conditions.map(condition => condition.sql).join(' AND ');
  return selectTrials(
    execute,
    `${indexClause} WHERE ${where} ORDER BY sequence DESC LIMIT ?`,
    [...conditions.flatMap(condition => condition.parameters), limit],
  );
}

function createCursorCondition(cursor: Trial['sequence'] | null): Condition {
  return {
    sql: 'sequence < ?',
    parameters: [cursor ?? Number.MAX_SAFE_INTEGER],
  };
}

/** The cursor is the sequence of the page's last trial. */
function createPage(rows: Trial[]): TrialPage {
  const trials = rows.slice(0, PAGE_SIZE);
  const hasNextPage = rows.length > PAGE_SIZE;
  return { trials, nextCursor: hasNextPage ? trials.at(-1)!.sequence : null };
}

export async function selectTrialPage(
  execute: ExecuteSql,
  filter: TrialFilter,
  { searchText, cursor }: PageRequest,
): Promise<TrialPage> {
  const searchConditions = createSearchConditions(searchText);
  const conditions = [
    { sql: FILTER_SQL[filter], parameters: [] },
    createCursorCondition(cursor),
    ...searchConditions,
  ];
  // Left to itself, the planner scans whole rows, notes included, in a search.
  const indexClause =
    searchConditions.length > 0 ? 'INDEXED BY trialsForSearch' : '';
  return createPage(
    await selectNewestFirst(execute, conditions, ROW_LIMIT, indexClause),
  );
}

/** The parent, the same food and the rest, each newest first. */
function createCandidateGroups(trial: Trial): Condition[] {
  const parameters = [getFoodKey(trial.food), trial.id, trial.parentTrialId];
  return [
    { sql: 'id = ?', parameters: [trial.parentTrialId] },
    { sql: 'foodKey = ? AND id <> ? AND id IS NOT ?', parameters },
    { sql: 'foodKey <> ? AND id <> ? AND id IS NOT ?', parameters },
  ];
}

/** A page cannot end on the parent, so `cursor` is in one of the other groups. */
async function findCursorGroupIndex(
  execute: ExecuteSql,
  trial: Trial,
  cursor: number,
): Promise<number> {
  const sameFoodRows = await execute(
    'SELECT 1 FROM trials WHERE sequence = ? AND foodKey = ?',
    [cursor, getFoodKey(trial.food)],
  );
  return sameFoodRows.length > 0 ? 1 : 2;
}

export async function selectCandidatePage(
  execute: ExecuteSql,
  trial: Trial,
  { searchText, cursor }: PageRequest,
): Promise<TrialPage> {
  const firstGroupIndex =
    cursor === null ? 0 : await findCursorGroupIndex(execute, trial, cursor);
  const groups = createCandidateGroups(trial).slice(firstGroupIndex);
  const rows: Trial[] = [];
  for (const [index, group] of groups.entries()) {
    const conditions = [
      group,
      createCursorCondition(index === 0 ? cursor : null),
      ...createSearchConditions(searchText),
    ];
    const limit = ROW_LIMIT - rows.length;
    rows.push(...(await selectNewestFirst(execute, conditions, limit)));
  }
  return createPage(rows);
}
