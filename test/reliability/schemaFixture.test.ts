import { readFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../../services/database/migrate';
import expected from '../fixtures/schemaVersion1.json';
import { openTestLog } from '../fixtures/testLog';
import { createMemoryStorage } from '../memoryStorage';
import { listViolations } from './invariants';

let log;

beforeEach(async () => {
  const { driver } = await createMemoryStorage();
  driver.database.exec(
    readFileSync(require.resolve('../fixtures/schemaVersion1.sql'), 'utf8'),
  );
  log = await openTestLog(driver.database.export());
});

async function readSchema({ execute }) {
  const rows = await execute(
    'SELECT name, sql FROM sqlite_schema ORDER BY name',
  );
  return rows.map(({ name, sql }) => [name, sql?.replace(/\s+/g, ' ')]);
}

describe('a database of schema version 1', () => {
  test('opens with the schema and version of a new database', async () => {
    expect(await readSchema(log)).toEqual(
      await readSchema(await openTestLog()),
    );
    expect(await log.execute('PRAGMA user_version')).toEqual([
      { user_version: SCHEMA_VERSION },
    ]);
  });

  test("passes SQLite's integrity checks", async () => {
    expect(await log.execute('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    expect(await log.execute('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('keeps every trial', async () => {
    expect(await log.listTrials()).toEqual(expected.trials);
  });

  test('keeps its prompts and their edits', async () => {
    const prompts = await log.prompts.listPrompts();

    expect(prompts).toHaveLength(24);
    expect(prompts.filter(prompt => prompt.isEdited)).toEqual(
      expected.editedPrompts,
    );
  });

  test.each(expected.snapshots)(
    'keeps the snapshot $key',
    async ({ key, input }) => {
      expect(await log.snapshots.findSnapshot(key)).toEqual(input);
    },
  );

  test.each(expected.trials)('finds $food in search', async trial => {
    const searchText = `${trial.food} ${trial.applianceLabel}`;

    expect(await log.listTrialIds({ searchText })).toContain(trial.id);
  });

  test('stays valid through further writes', async () => {
    const root = expected.trials.at(-1);

    await log.trials.markPreferred(root.id);
    await log.trials.cloneTrial(root.id);
    await log.trials.deleteTrial(root.id);

    const trials = await log.listTrials();
    expect(trials).toHaveLength(expected.trials.length);
    expect(listViolations(trials)).toEqual([]);
  });
});
