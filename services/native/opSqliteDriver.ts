import type * as OpSqlite from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../database/connection';
import { preloadModule } from './preloadModule';

const DATABASE_FILE_NAME = 'crispbook.sqlite';
/**
 * Relative to Library/ on iOS and to databases/ on Android. AppDelegate.swift
 * excludes the directory of this name from backup.
 */
const DATABASE_DIRECTORY_NAME = 'CrispbookData';

export function createOpSqliteDriver(): SqlDriver {
  // Loading the package installs its JSI bindings, which can throw.
  const getOpSqlite = preloadModule<typeof OpSqlite>(() =>
    require('@op-engineering/op-sqlite'),
  );

  function openDatabase(): OpSqlite.DB {
    return getOpSqlite().open({
      name: DATABASE_FILE_NAME,
      location: DATABASE_DIRECTORY_NAME,
    });
  }

  return {
    async openConnection() {
      const database = openDatabase();
      return {
        async execute<Row>(sql: string, parameters?: SqlValue[]) {
          const { rows } = await database.execute(sql, parameters);
          return rows as Row[];
        },
        close: () => database.close(),
      };
    },
    async deleteDatabase() {
      // open() does not read the file, so it succeeds on a corrupt one.
      openDatabase().delete();
    },
  };
}
