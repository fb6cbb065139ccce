import initSqlJs from 'sql.js';
import { addFailureSwitches } from '../dev/standIns/failureSwitches';
import { createMemoryDriver } from '../dev/standIns/memoryDriver';
import { createSqlStorage } from '../services/database/sqlStorage';

/**
 * The production repositories over an in-memory database. Set `failures.open`,
 * `failures.read` or `failures.write` to make that kind of operation fail.
 */
export async function createMemoryStorage(initialBytes?: Uint8Array) {
  const driver = createMemoryDriver(await initSqlJs(), initialBytes);
  const failures = { open: false, read: false, write: false };
  const storage = createSqlStorage(addFailureSwitches(driver, failures));
  return { storage, driver, failures };
}

/** Like createMemoryStorage, with the opened repositories added. */
export async function openMemoryStorage(initialBytes?: Uint8Array) {
  const memoryStorage = await createMemoryStorage(initialBytes);
  return { ...memoryStorage, ...(await memoryStorage.storage.open()) };
}
