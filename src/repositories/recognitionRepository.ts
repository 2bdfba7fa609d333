import { v7 as createUuid } from 'uuid';
import type { Detection } from '../types/detection';
import type { Timestamp } from '../types/history';
import type { SqlExecutor } from '../types/sql';
import { KIND_NAMES } from '../utils/kindNames';
import { foldSearchText } from '../utils/searchText';

export const MAX_AUTOMATIC_ATTEMPTS = 3;

export interface PendingCapture {
  id: string;
  assetId: string;
  failCount: number;
}

/** In recognition order: first attempts before retries, then newest first. */
export function listPendingCaptures(
  executor: SqlExecutor,
): Promise<PendingCapture[]> {
  return executor.execute<PendingCapture>(
    `SELECT id, asset_id AS assetId, fail_count AS failCount FROM captures
     WHERE status = 'pending' AND deleted_at IS NULL
     ORDER BY fail_count, created_at DESC`,
  );
}

/** Makes the failed captures that have automatic attempts left pending again, and counts them. */
export async function requeueFailedCaptures(
  executor: SqlExecutor,
): Promise<number> {
  const rows = await executor.execute(
    `UPDATE captures SET status = 'pending'
     WHERE status = 'failed' AND fail_count < ? RETURNING id`,
    [MAX_AUTOMATIC_ATTEMPTS],
  );
  return rows.length;
}

/** Makes a failed capture pending, with at least one attempt left. */
export async function requeueCapture(
  executor: SqlExecutor,
  captureId: string,
): Promise<void> {
  await executor.execute(
    `UPDATE captures SET status = 'pending', fail_count = min(fail_count, ?)
     WHERE id = ? AND status = 'failed'`,
    [MAX_AUTOMATIC_ATTEMPTS - 1, captureId],
  );
}

export async function writeFailCount(
  executor: SqlExecutor,
  captureId: string,
  failCount: number,
): Promise<void> {
  await executor.execute('UPDATE captures SET fail_count = ? WHERE id = ?', [
    failCount,
    captureId,
  ]);
}

export async function markCaptureFailed(
  executor: SqlExecutor,
  captureId: string,
): Promise<void> {
  await executor.execute("UPDATE captures SET status = 'failed' WHERE id = ?", [
    captureId,
  ]);
}

function createItemSearchText({
  kind,
  value,
  normalized,
  label,
}: Detection): string {
  return foldSearchText(
    [...new Set([value, normalized, label, KIND_NAMES[kind]])].join('\n'),
  );
}

/** Stores a recognition result. Does nothing when the capture has been purged. */
export async function saveRecognition(
  transaction: SqlExecutor,
  captureId: string,
  text: string,
  detections: Detection[],
): Promise<void> {
  // Item search relies on a capture matching whatever one of its items matches.
  const searchText = [
    foldSearchText(text),
    ...detections.map(createItemSearchText),
  ].join('\n');
  const [capture] = await transaction.execute<{ created_at: Timestamp }>(
    `UPDATE captures SET status = ?, fail_count = 0, text = ?, search_text = ?
     WHERE id = ? RETURNING created_at`,
    [text === '' ? 'empty' : 'done', text, searchText, captureId],
  );
  if (!capture) {
    return;
  }
  for (const detection of detections) {
    await transaction.execute(
      `INSERT INTO detected_items (
         id, capture_id, kind, start_index, end_index, created_at,
         label, value, normalized, search_text
       ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (capture_id, kind, normalized) DO NOTHING`,
      [
        createUuid(),
        captureId,
        detection.kind,
        detection.startIndex,
        detection.startIndex + detection.value.length,
        capture.created_at,
        detection.label,
        detection.value,
        detection.normalized,
        createItemSearchText(detection),
      ],
    );
  }
}
