import type {
  SqlConnection,
  SqlDriver,
} from '../../services/database/connection';

/** Read before every statement, so a switch can change at any time. */
export interface FailureSwitches {
  open: boolean;
  read: boolean;
  write: boolean;
  /** Makes reads hang, which shows the loading state. */
  stall?: boolean;
}

function wrapConnection(
  connection: SqlConnection,
  switches: FailureSwitches,
): SqlConnection {
  return {
    ...connection,
    execute: async (sql, parameters) => {
      // Failing at COMMIT makes the caller roll back real changes.
      if (switches.write && sql === 'COMMIT') {
        throw new Error('Simulated write failure');
      }
      if (switches.read && sql.startsWith('SELECT')) {
        throw new Error('Simulated read failure');
      }
      if (switches.stall && sql.startsWith('SELECT')) {
        return new Promise(() => {});
      }
      return connection.execute(sql, parameters);
    },
  };
}

export function addFailureSwitches(
  driver: SqlDriver,
  switches: FailureSwitches,
): SqlDriver {
  return {
    openConnection: async () => {
      if (switches.open) {
        throw new Error('Simulated open failure');
      }
      return wrapConnection(await driver.openConnection(), switches);
    },
    deleteDatabase: async () => {
      await driver.deleteDatabase();
      // The simulated failure belongs to the file that was just deleted.
      switches.open = false;
    },
  };
}
