import type { RecordKey, Timestamp } from '../types/history';
import type { SqlExecutor } from '../types/sql';
import { deleteRows } from './compactionRepository';

const TABLE_NAMES: Record<RecordKey['type'], string> = {
  link: 'cleaned_links',
  item: 'detected_items',
  capture: 'captures',
};

export async function writePinnedAt(
  executor: SqlExecutor,
  record: RecordKey,
  pinnedAt: Timestamp | null,
): Promise<void> {
  await executor.execute(
    `UPDATE ${TABLE_NAMES[record.type]} SET pinned_at = ? WHERE id = ?`,
    [pinnedAt, record.id],
  );
}

/** A marked record is hidden, and so are the items of a marked capture. */
export async function writeDeletionMark(
  executor: SqlExecutor,
  record: RecordKey,
  deletedAt: Timestamp | null,
): Promise<void> {
  await executor.execute(
    `UPDATE ${TABLE_NAMES[record.type]} SET deleted_at = ? WHERE id = ?`,
    [deletedAt, record.id],
  );
}

/** Does nothing when `record` has lost its mark, as a link that is cleaned again does. */
export async function purgeMarkedRecord(
  transaction: SqlExecutor,
  record: RecordKey,
): Promise<void> {
  await deleteRows(
    transaction,
    `DELETE FROM ${TABLE_NAMES[record.type]}
     WHERE id = ? AND deleted_at IS NOT NULL`,
    [record.id],
  );
}

export async function purgeAllMarkedRecords(
  transaction: SqlExecutor,
): Promise<void> {
  for (const tableName of Object.values(TABLE_NAMES)) {
    await deleteRows(
      transaction,
      `DELETE FROM ${tableName} WHERE deleted_at IS NOT NULL`,
    );
  }
}

/** Keeps pinned records, the items of a pinned capture, and the capture of a pinned item. */
export async function deleteUnpinnedRecords(
  transaction: SqlExecutor,
): Promise<void> {
  await deleteRows(
    transaction,
    'DELETE FROM cleaned_links WHERE pinned_at IS NULL',
  );
  await deleteRows(
    transaction,
    `DELETE FROM detected_items WHERE pinned_at IS NULL
       AND capture_id NOT IN (SELECT id FROM captures WHERE pinned_at IS NOT NULL)`,
  );
  await deleteRows(
    transaction,
    `DELETE FROM captures WHERE pinned_at IS NULL
       AND id NOT IN (SELECT capture_id FROM detected_items)`,
  );
}
