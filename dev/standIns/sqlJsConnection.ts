import type { Database } from 'sql.js';
import {
  CONNECTION_PRAGMAS,
  type ExecuteSql,
  type SqlValue,
} from '../../services/database/connection';

export function createSqlJsExecutor(database: Database): ExecuteSql {
  return async <Row>(sql: string, parameters: SqlValue[] = []) => {
    const statement = database.prepare(sql);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  };
}

/** Returns the bytes of the database file. Call outside a transaction. */
export function exportDatabase(database: Database): Uint8Array {
  const bytes = database.export();
  // export() reopens the connection, which resets its pragmas.
  CONNECTION_PRAGMAS.forEach(pragma => database.run(pragma));
  return bytes;
}
