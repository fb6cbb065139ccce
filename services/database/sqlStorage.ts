import type { Repositories, Storage } from '../storage';
import { CONNECTION_PRAGMAS, type SqlDriver } from './connection';
import { createDatabase, type Database } from './database';
import { migrateDatabase, SCHEMA_VERSION } from './migrate';
import {
  createSqlPromptRepository,
  restoreAllPromptRows,
} from './sqlPromptRepository';
import { createSqlSnapshotRepository } from './sqlSnapshotRepository';
import { createSqlTrialReader } from './sqlTrialReader';
import { createSqlTrialWriter } from './sqlTrialWriter';

function createRepositories(database: Database): Repositories {
  return {
    trials: {
      ...createSqlTrialReader(database),
      ...createSqlTrialWriter(database),
    },
    prompts: createSqlPromptRepository(database),
    snapshots: createSqlSnapshotRepository(database),
    schemaVersion: SCHEMA_VERSION,
    runDeferredCompaction: database.runDeferredCompaction,
    resetAll: () =>
      database.writeAndCompact(async execute => {
        await execute('DELETE FROM snapshots');
        await execute('DELETE FROM trials');
        await restoreAllPromptRows(execute);
      }),
  };
}

export function createSqlStorage(driver: SqlDriver): Storage {
  return {
    async open() {
      const connection = await driver.openConnection();
      try {
        for (const pragma of CONNECTION_PRAGMAS) {
          await connection.execute(pragma);
        }
        const database = createDatabase(connection);
        await migrateDatabase(database);
        return createRepositories(database);
      } catch (error) {
        connection.close();
        throw error;
      }
    },
    deleteDatabase: () => driver.deleteDatabase(),
  };
}
