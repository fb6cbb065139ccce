import initSqlJs from 'sql.js';
import {
  createSqlJsExecutor,
  exportDatabase,
} from '../../dev/standIns/sqlJsConnection';

/**
 * Replaces op-sqlite's JSI object with sql.js, so that the package's own
 * JavaScript runs. Returns the simulated files by path; a connection writes
 * its file at each COMMIT.
 */
export async function installOpSqliteProxy() {
  const sqlJs = await initSqlJs();
  const files = new Map<string, Uint8Array>();

  function openFile({ location, name }) {
    const filePath = `${location}/${name}`;
    const fileBytes = files.get(filePath) ?? new Uint8Array();
    files.set(filePath, fileBytes);
    const database = new sqlJs.Database(fileBytes.slice());
    const executeSql = createSqlJsExecutor(database);
    return {
      async execute(sql, parameters) {
        const rows = await executeSql(sql, parameters);
        if (sql === 'COMMIT') {
          files.set(filePath, exportDatabase(database));
        }
        return { rows };
      },
      close: () => database.close(),
      delete() {
        database.close();
        files.delete(filePath);
      },
    };
  }

  global.__OPSQLiteProxy = { open: openFile };
  require('react-native').NativeModules.OPSQLite = { getConstants: () => ({}) };
  return files;
}
