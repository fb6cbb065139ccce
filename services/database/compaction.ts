import type { ExecuteSql } from './connection';

/** 2 MiB of 4 KiB pages, or about 3,000 trials. */
const MAX_SMALL_PAGE_COUNT = 512;

/** True when compactDatabase is quick enough to run while the cook waits. */
export async function isSmallDatabase(execute: ExecuteSql): Promise<boolean> {
  const [pages] = await execute<{ usedCount: number }>(
    `SELECT page_count - freelist_count AS usedCount
     FROM pragma_page_count, pragma_freelist_count`,
  );
  return pages!.usedCount <= MAX_SMALL_PAGE_COUNT;
}

/**
 * secure_delete zeroes a deleted row, but not the copies that an earlier b-tree
 * rebalance left in the unused space of other pages. VACUUM rewrites the file
 * without them, in linear time. Call outside a transaction.
 */
export async function compactDatabase(execute: ExecuteSql): Promise<void> {
  // Keeps VACUUM's working copy of the log out of the temporary directory.
  await execute('PRAGMA temp_store = MEMORY');
  await execute('VACUUM');
}
