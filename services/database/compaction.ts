import type { ExecuteSql } from './connection';

/** 2 MiB of 4 KiB pages, or about 3,500 trials. Bounds the cost of VACUUM. */
const MAX_COMPACTED_PAGE_COUNT = 512;

/**
 * secure_delete zeroes a deleted row, but not the copies that an earlier b-tree
 * rebalance left in the unused space of other pages. VACUUM rewrites the file
 * without them. Its cost is linear, so it is skipped for a large database.
 * Call outside a transaction.
 */
export async function compactSmallDatabase(execute: ExecuteSql): Promise<void> {
  const [pages] = await execute<{ usedCount: number }>(
    `SELECT page_count - freelist_count AS usedCount
     FROM pragma_page_count, pragma_freelist_count`,
  );
  if (pages!.usedCount <= MAX_COMPACTED_PAGE_COUNT) {
    // Keeps VACUUM's working copy of the log out of the temporary directory.
    await execute('PRAGMA temp_store = MEMORY');
    await execute('VACUUM');
  }
}
