import { openTestLog } from '../../test/fixtures/testLog';
import { createMemoryStorage } from '../../test/memoryStorage';
import { NewerSchemaError } from '../storage';
import { SCHEMA_VERSION } from './migrate';
import { createSqlStorage } from './sqlStorage';

const CORRUPT_BYTES = new Uint8Array(8192).fill(0x5a);

let log;

beforeEach(async () => {
  log = await openTestLog();
});

describe('open', () => {
  test('creates a log without trials', async () => {
    expect(await log.listTrials()).toEqual([]);
  });

  test('records the schema version in the database', async () => {
    expect(log.schemaVersion).toBe(SCHEMA_VERSION);
    expect(await log.execute('PRAGMA user_version')).toEqual([
      { user_version: SCHEMA_VERSION },
    ]);
  });

  test('writes nothing to an up-to-date database', async () => {
    await log.createPreferred();
    await log.prompts.updatePrompt('frz-01', { title: 'Chips', hint: '' });
    const bytes = log.exportBytes();

    const reopenedLog = await openTestLog(bytes.slice());

    expect(reopenedLog.exportBytes()).toEqual(bytes);
  });

  test('can be retried after a failure', async () => {
    await log.createDraft();
    log.failures.open = true;
    await expect(log.storage.open()).rejects.toThrow('Simulated open failure');
    log.failures.open = false;

    const { trials } = await log.storage.open();

    expect(await trials.countTrials()).toMatchObject({ totalCount: 1 });
  });

  test('rejects a newer schema and leaves its bytes untouched', async () => {
    await log.createDraft();
    await log.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    const bytes = log.exportBytes();

    await expect(log.storage.open()).rejects.toThrow(NewerSchemaError);
    expect(log.exportBytes()).toEqual(bytes);
  });
});

describe('a corrupt file', () => {
  test('fails to open, and a retry does not replace it', async () => {
    const { storage } = await createMemoryStorage(CORRUPT_BYTES.slice());

    await expect(storage.open()).rejects.toThrow('file is not a database');
    await expect(storage.open()).rejects.toThrow('file is not a database');
  });

  test('leaves no connection open', async () => {
    const { driver } = await createMemoryStorage(CORRUPT_BYTES.slice());
    const connection = { ...(await driver.openConnection()), close: jest.fn() };
    const storage = createSqlStorage({
      openConnection: async () => connection,
    });

    await expect(storage.open()).rejects.toThrow();
    expect(connection.close).toHaveBeenCalledTimes(1);
  });

  test('is replaced by a new log after deleteDatabase', async () => {
    const { storage } = await createMemoryStorage(CORRUPT_BYTES.slice());

    await storage.deleteDatabase();

    const { prompts } = await storage.open();
    expect(await prompts.listPrompts()).toHaveLength(24);
  });
});

test('resetAll returns the database to its first state', async () => {
  const firstState = log.dumpDatabase();
  const trialId = await log.trials.cloneTrial(await log.createPreferred());
  await log.snapshots.saveSnapshot({ form: 'result', trialId }, {});
  await log.snapshots.saveSnapshot({ form: 'setup', trialId: null }, {});
  await log.prompts.updatePrompt('frz-01', { title: 'Chips', hint: '' });

  await log.resetAll();

  expect(log.dumpDatabase()).toEqual(firstState);
});
