import { createDatabase } from '../../services/database/database';
import { createSqlStorage } from '../../services/database/sqlStorage';
import { createOpSqliteDriver } from '../../services/native/opSqliteDriver';
import { buildSetup } from '../factories';
import { installOpSqliteProxy } from './opSqliteProxy';
import { readText } from './projectFiles';

const SELECT_NOTES = 'SELECT body FROM notes';
const INSERT_NOTE = 'INSERT INTO notes VALUES (?)';

beforeEach(() => {
  jest.resetModules();
  delete global.__OPSQLiteProxy;
});

async function openNotesDatabase() {
  const files = await installOpSqliteProxy();
  const driver = createOpSqliteDriver();
  const connection = await driver.openConnection();
  const database = createDatabase(connection);
  await database.write(execute => execute('CREATE TABLE notes (body TEXT)'));
  return { files, driver, connection, database };
}

async function createCorruptStorage() {
  const { files, driver, connection } = await openNotesDatabase();
  connection.close();
  const [filePath] = files.keys();
  files.set(filePath, new Uint8Array(4096).fill(0xff));
  return createSqlStorage(driver);
}

async function insertNoteThenFail(execute) {
  await execute(INSERT_NOTE, ['uncommitted']);
  throw new Error('Simulated failure');
}

test('the package resolves to its React Native build', () => {
  expect(require.resolve('@op-engineering/op-sqlite')).toMatch(
    /lib.module.index\.js$/,
  );
});

test('a committed row is read by the next connection', async () => {
  const { driver, connection, database } = await openNotesDatabase();

  await database.write(execute => execute(INSERT_NOTE, ['Jalapeño 🌶️']));
  connection.close();

  const nextConnection = await driver.openConnection();
  expect(await nextConnection.execute(SELECT_NOTES)).toEqual([
    { body: 'Jalapeño 🌶️' },
  ]);
});

test('a failed write rolls back', async () => {
  const { connection, database } = await openNotesDatabase();

  await expect(database.write(insertNoteThenFail)).rejects.toThrow(
    'Simulated failure',
  );

  expect(await connection.execute(SELECT_NOTES)).toEqual([]);
});

test('a read that starts during a write sees no uncommitted row', async () => {
  const { database } = await openNotesDatabase();
  let pendingRead;

  const pendingWrite = database.write(async execute => {
    await execute(INSERT_NOTE, ['uncommitted']);
    pendingRead = database.read(executeRead => executeRead(SELECT_NOTES));
    await insertNoteThenFail(execute);
  });

  await expect(pendingWrite).rejects.toThrow('Simulated failure');
  expect(await pendingRead).toEqual([]);
});

test('the repositories store and list a trial', async () => {
  await installOpSqliteProxy();
  const { trials } = await createSqlStorage(createOpSqliteDriver()).open();

  const id = await trials.createTrial(buildSetup());

  expect(
    await trials.listTrials({ filter: 'all', searchText: '', cursor: null }),
  ).toMatchObject({ trials: [{ id, ...buildSetup() }] });
});

test('storage fails to open a corrupt file', async () => {
  const storage = await createCorruptStorage();

  await expect(storage.open()).rejects.toThrow('file is not a database');
});

test('storage opens empty after a corrupt file is deleted', async () => {
  const storage = await createCorruptStorage();

  await storage.deleteDatabase();

  const { trials } = await storage.open();
  expect(await trials.countTrials()).toMatchObject({ totalCount: 0 });
});

test('a failed JSI install rejects openConnection', async () => {
  require('react-native').NativeModules.OPSQLite = { install: () => false };

  const driver = createOpSqliteDriver();

  await expect(driver.openConnection()).rejects.toThrow(
    'Failed to install op-sqlite',
  );
});

test('the file is in the directory that iOS excludes from backup', async () => {
  const { files } = await openNotesDatabase();

  const [, directoryName] = readText('ios/Crispbook/AppDelegate.swift').match(
    /let databaseDirectoryName = "(.+)"/,
  );

  expect([...files.keys()]).toEqual([`${directoryName}/crispbook.sqlite`]);
});
