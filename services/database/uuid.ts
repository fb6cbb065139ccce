import type { ExecuteSql } from './connection';

/** Returns a version 4 UUID. SQLite supplies the bytes: Hermes has no crypto. */
export async function generateUuid(execute: ExecuteSql): Promise<string> {
  const [row] = await execute<{ uuid: string }>(
    `SELECT lower(
       hex(randomblob(4)) || '-' ||
       hex(randomblob(2)) || '-' ||
       '4' || substr(hex(randomblob(2)), 2) || '-' ||
       substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) || '-' ||
       hex(randomblob(6))
     ) AS uuid`,
  );
  return row!.uuid;
}
