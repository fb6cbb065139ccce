import initSqlJs, { type SqlJsStatic } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { AppServices } from '../services/appServices';
import type { SqlDriver } from '../services/database/connection';
import { createSqlStorage } from '../services/database/sqlStorage';
import { insertGeneratedTrials } from './generatedLog';
import type { PreviewOptions } from './previewOptions';
import { insertSample } from './samples';
import { addFailureSwitches } from './standIns/failureSwitches';
import { createIndexedDbDriver } from './standIns/indexedDbDriver';
import { createMemoryDriver } from './standIns/memoryDriver';
import { createWebSettingsStore } from './standIns/webSettingsStore';

async function createThrowawayDriver(
  sqlJs: SqlJsStatic,
  { sampleName, generatedTrialCount, schemaVersion }: PreviewOptions,
): Promise<SqlDriver> {
  const driver = createMemoryDriver(sqlJs);
  const { trials } = await createSqlStorage(driver).open();
  const { execute } = await driver.openConnection();
  if (generatedTrialCount !== null) {
    await insertGeneratedTrials(execute, generatedTrialCount);
  }
  if (sampleName !== null) {
    await insertSample(sampleName, trials, execute);
  }
  if (schemaVersion !== null) {
    await execute(`PRAGMA user_version = ${schemaVersion}`);
  }
  return driver;
}

export async function createPreviewServices(
  options: PreviewOptions,
): Promise<AppServices> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const isThrowaway =
    (options.sampleName ??
      options.generatedTrialCount ??
      options.schemaVersion) !== null;
  const driver = isThrowaway
    ? await createThrowawayDriver(sqlJs, options)
    : createIndexedDbDriver(sqlJs);

  return {
    storage: createSqlStorage(addFailureSwitches(driver, options.failures)),
    settingsStore: createWebSettingsStore(
      isThrowaway ? sessionStorage : localStorage,
    ),
    haptics: { playTick: () => {} },
    splash: { hide: async () => {} },
  };
}
