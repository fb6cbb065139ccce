import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDriver } from '../../services/database/connection';
import { createSqlJsExecutor } from './sqlJsConnection';

interface MemoryDriver extends SqlDriver {
  /** Plays the part of the file: it outlives every connection. */
  database: Database;
}

export function createMemoryDriver(
  sqlJs: SqlJsStatic,
  initialBytes?: Uint8Array,
): MemoryDriver {
  const driver: MemoryDriver = {
    database: new sqlJs.Database(initialBytes),
    openConnection: async () => ({
      execute: createSqlJsExecutor(driver.database),
      close: () => {},
    }),
    deleteDatabase: async () => {
      driver.database.close();
      driver.database = new sqlJs.Database();
    },
  };
  return driver;
}
