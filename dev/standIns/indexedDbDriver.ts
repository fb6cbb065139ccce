import { del, get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { SqlDriver, SqlValue } from '../../services/database/connection';
import { createSqlJsExecutor, exportDatabase } from './sqlJsConnection';

const DATABASE_KEY = 'crispbook.sqlite';

/** Keeps the database in memory and stores its file after every commit. */
export function createIndexedDbDriver(sqlJs: SqlJsStatic): SqlDriver {
  return {
    async openConnection() {
      const database = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY));
      const executeInMemory = createSqlJsExecutor(database);
      return {
        async execute<Row>(sql: string, parameters?: SqlValue[]) {
          const rows = await executeInMemory<Row>(sql, parameters);
          if (sql === 'COMMIT') {
            await set(DATABASE_KEY, exportDatabase(database));
          }
          return rows;
        },
        close: () => database.close(),
      };
    },
    deleteDatabase: () => del(DATABASE_KEY),
  };
}
