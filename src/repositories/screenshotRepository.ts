import type { Capture } from '../types/history';
import type { TextRange } from '../types/removal';
import type { SqlExecutor } from '../types/sql';
import {
  createSearchCondition,
  createSearchPatterns,
} from './createSearchCondition';

type CaptureRow = Omit<Capture, 'itemRanges'> & { itemRanges: string };

const SELECT_VISIBLE_CAPTURES = `
  SELECT 'capture' AS type, id, asset_id AS assetId, status, text,
    created_at AS createdAt, pinned_at AS pinnedAt,
    (
      SELECT json_group_array(json_object('start', start_index, 'end', end_index))
      FROM detected_items AS item
      WHERE item.capture_id = capture.id AND item.deleted_at IS NULL
    ) AS itemRanges
  FROM captures AS capture
  WHERE deleted_at IS NULL`;

function toCapture(row: CaptureRow): Capture {
  const itemRanges: TextRange[] = JSON.parse(row.itemRanges);
  itemRanges.sort((left, right) => left.start - right.start);
  return { ...row, itemRanges };
}

export async function findCapture(
  executor: SqlExecutor,
  captureId: string,
): Promise<Capture | null> {
  const [row] = await executor.execute<CaptureRow>(
    `${SELECT_VISIBLE_CAPTURES} AND id = ?`,
    [captureId],
  );
  return row ? toCapture(row) : null;
}

export async function listCaptures(
  executor: SqlExecutor,
  searchTerms: string[],
  limit: number,
): Promise<Capture[]> {
  const rows = await executor.execute<CaptureRow>(
    `${SELECT_VISIBLE_CAPTURES}
       AND ${createSearchCondition('capture', searchTerms)}
     ORDER BY pinned_at DESC, created_at DESC LIMIT ?`,
    [...createSearchPatterns(searchTerms), limit],
  );
  return rows.map(toCapture);
}
