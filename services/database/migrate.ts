import { NewerSchemaError } from '../storage';
import type { ExecuteSql } from './connection';
import type { Database } from './database';
import { createInitialSchema } from './migrations/001-initialSchema';

/** The migration at index N upgrades schema version N to N + 1. */
const MIGRATIONS = [createInitialSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

async function readSchemaVersion(execute: ExecuteSql): Promise<number> {
  const [row] = await execute<{ user_version: number }>('PRAGMA user_version');
  return row!.user_version;
}

/** Runs all pending migrations and the version update in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const storedVersion = await database.read(readSchemaVersion);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  }
  if (storedVersion === SCHEMA_VERSION) {
    return;
  }
  await database.write(async execute => {
    for (const runMigration of MIGRATIONS.slice(storedVersion)) {
      await runMigration(execute);
    }
    // PRAGMA statements cannot take bound parameters.
    await execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
