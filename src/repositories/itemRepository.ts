import type { ItemKind } from '../types/detection';
import type { DetectedItem } from '../types/history';
import type { SqlExecutor, SqlValue } from '../types/sql';
import {
  createSearchCondition,
  createSearchPatterns,
} from './createSearchCondition';
import { selectRow } from './selectRow';

export interface ItemFilter {
  kind: ItemKind | null;
  searchTerms: string[];
}

// CROSS JOIN makes SQLite read items in index order and stop at the limit.
const SELECT_VISIBLE_ITEMS = `
  SELECT 'item' AS type, item.id, item.kind, item.value, item.normalized,
    item.label, item.start_index AS startIndex, item.capture_id AS captureId,
    item.created_at AS createdAt, item.pinned_at AS pinnedAt,
    capture.asset_id AS assetId
  FROM detected_items AS item
  CROSS JOIN captures AS capture ON capture.id = item.capture_id
  WHERE item.deleted_at IS NULL AND capture.deleted_at IS NULL`;

/**
 * An item matches through its own value or label. When only the screenshot's
 * text matches ("Lisbon"), all of that screenshot's items match. The unary `+`
 * keeps SQLite on the ordering index. Takes the patterns three times.
 */
function createItemSearchCondition(terms: string[]): string {
  return `
    +item.capture_id IN (
      SELECT id FROM captures WHERE ${createSearchCondition('captures', terms)}
    )
    AND (
      ${createSearchCondition('item', terms)}
      OR NOT EXISTS (
        SELECT 1 FROM detected_items AS sibling
        WHERE sibling.capture_id = item.capture_id AND sibling.deleted_at IS NULL
          AND ${createSearchCondition('sibling', terms)}
      )
    )`;
}

export function listItems(
  executor: SqlExecutor,
  { kind, searchTerms }: ItemFilter,
  limit: number,
): Promise<DetectedItem[]> {
  const clauses = [SELECT_VISIBLE_ITEMS];
  const parameters: SqlValue[] = [];
  if (kind !== null) {
    clauses.push('item.kind = ?');
    parameters.push(kind);
  }
  if (searchTerms.length > 0) {
    clauses.push(createItemSearchCondition(searchTerms));
    const patterns = createSearchPatterns(searchTerms);
    parameters.push(...patterns, ...patterns, ...patterns);
  }
  return executor.execute<DetectedItem>(
    `${clauses.join(' AND ')}
     ORDER BY item.pinned_at DESC, item.created_at DESC,
       item.capture_id, item.start_index
     LIMIT ?`,
    [...parameters, limit],
  );
}

export function listCaptureItems(
  executor: SqlExecutor,
  captureId: string,
): Promise<DetectedItem[]> {
  return executor.execute<DetectedItem>(
    `${SELECT_VISIBLE_ITEMS} AND item.capture_id = ? ORDER BY item.start_index`,
    [captureId],
  );
}

export async function countPinnedItemsOfMarkedCaptures(
  executor: SqlExecutor,
): Promise<number> {
  const row = await selectRow<{ itemCount: number }>(
    executor,
    `SELECT count(pinned_at) AS itemCount FROM detected_items
     WHERE deleted_at IS NULL
       AND capture_id IN (SELECT id FROM captures WHERE deleted_at IS NOT NULL)`,
  );
  return row.itemCount;
}
