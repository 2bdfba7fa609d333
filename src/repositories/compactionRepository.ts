import type { SqlExecutor } from '../types/sql';
import { selectRow } from './selectRow';

/** Runs a DELETE statement, and records that the file needs compaction if it removed a row. */
export async function deleteRows(
  transaction: SqlExecutor,
  sql: string,
  parameters?: string[],
): Promise<void> {
  await transaction.execute(sql, parameters);
  await transaction.execute(
    `UPDATE app_state SET uncompacted_delete_count = uncompacted_delete_count + 1
     WHERE changes() > 0`,
  );
}

/**
 * Rebuilds the file if rows were deleted since the last rebuild:
 * `secure_delete` misses the stale copies that page splits leave behind.
 */
export async function compactDatabase(executor: SqlExecutor): Promise<void> {
  const { deleteCount } = await selectRow<{ deleteCount: number }>(
    executor,
    'SELECT uncompacted_delete_count AS deleteCount FROM app_state',
  );
  if (deleteCount === 0) {
    return;
  }
  await executor.execute('VACUUM');
  // Subtracting keeps the count of any delete that ran after the VACUUM.
  await executor.execute(
    `UPDATE app_state
     SET uncompacted_delete_count = max(0, uncompacted_delete_count - ?)`,
    [deleteCount],
  );
}
