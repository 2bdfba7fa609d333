import { v7 as createUuid } from 'uuid';
import type { ScreenshotAsset } from '../services/PhotoLibrary';
import type { Timestamp } from '../types/history';
import type { SqlExecutor } from '../types/sql';
import { toTimestamp } from '../utils/toTimestamp';

export interface ImportCursor {
  /** Screenshots older than this predate the first import and are ignored. */
  minimumMs: number;
  /** Every screenshot that was listed with an earlier time has been imported. */
  scannedAtMs: number;
}

/** Resolves to null before the first import with full access. */
export async function readImportCursor(
  executor: SqlExecutor,
): Promise<ImportCursor | null> {
  const [row] = await executor.execute<{
    import_minimum_at: Timestamp;
    import_cursor_at: Timestamp;
  }>(
    `SELECT import_minimum_at, import_cursor_at FROM app_state
     WHERE import_cursor_at IS NOT NULL`,
  );
  return row
    ? {
        minimumMs: Date.parse(row.import_minimum_at),
        scannedAtMs: Date.parse(row.import_cursor_at),
      }
    : null;
}

export async function writeImportCursor(
  executor: SqlExecutor,
  cursor: ImportCursor,
): Promise<void> {
  await executor.execute(
    'UPDATE app_state SET import_minimum_at = ?, import_cursor_at = ?',
    [toTimestamp(cursor.minimumMs), toTimestamp(cursor.scannedAtMs)],
  );
}

/** The `assets` that were never imported, in their given order. */
export async function filterNewAssets(
  executor: SqlExecutor,
  assets: ScreenshotAsset[],
): Promise<ScreenshotAsset[]> {
  const rows = await executor.execute<{ asset_id: string }>(
    `SELECT asset_id FROM imported_assets
     WHERE asset_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(assets.map(asset => asset.id))],
  );
  const importedIds = new Set(rows.map(row => row.asset_id));
  return assets.filter(asset => !importedIds.has(asset.id));
}

/** The `imported_assets` row outlives the capture, so a deleted capture is not imported again. */
export async function insertPendingCapture(
  transaction: SqlExecutor,
  asset: ScreenshotAsset,
  importedAt: Timestamp,
): Promise<void> {
  await transaction.execute(
    'INSERT INTO imported_assets (asset_id) VALUES (?) ON CONFLICT DO NOTHING',
    [asset.id],
  );
  await transaction.execute(
    `INSERT INTO captures (id, asset_id, created_at, imported_at)
     VALUES (?, ?, ?, ?) ON CONFLICT (asset_id) DO NOTHING`,
    [createUuid(), asset.id, toTimestamp(asset.createdAtMs), importedAt],
  );
}
