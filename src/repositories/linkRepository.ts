import { v7 as createUuid } from 'uuid';
import type {
  CleanedLink,
  LinkSource,
  LinkSummary,
  Timestamp,
} from '../types/history';
import type { Removal } from '../types/removal';
import type { SqlExecutor } from '../types/sql';
import { KIND_NAMES } from '../utils/kindNames';
import { foldSearchText } from '../utils/searchText';
import {
  createSearchCondition,
  createSearchPatterns,
} from './createSearchCondition';
import { selectRow } from './selectRow';

export interface NewLink {
  original: string;
  cleaned: string;
  removals: Removal[];
  source: LinkSource;
  createdAt: Timestamp;
}

const SUMMARY_COLUMNS = `
  'link' AS type, id, cleaned, source, created_at AS createdAt,
  pinned_at AS pinnedAt, json_array_length(removals) AS removalCount`;

/**
 * Stores `link` and resolves to its id. A row with the same `original` moves
 * to the top, keeps its pin and loses its deletion mark.
 */
export async function upsertLink(
  executor: SqlExecutor,
  link: NewLink,
): Promise<string> {
  const row = await selectRow<{ id: string }>(
    executor,
    `INSERT INTO cleaned_links (
       id, source, created_at, cleaned, removals, original, search_text
     ) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (original) DO UPDATE SET
       source = excluded.source, created_at = excluded.created_at,
       cleaned = excluded.cleaned, removals = excluded.removals,
       search_text = excluded.search_text, deleted_at = NULL
     RETURNING id`,
    [
      createUuid(),
      link.source,
      link.createdAt,
      link.cleaned,
      JSON.stringify(link.removals),
      link.original,
      foldSearchText(`${link.cleaned}\n${KIND_NAMES.url}`),
    ],
  );
  return row.id;
}

export async function findLink(
  executor: SqlExecutor,
  linkId: string,
): Promise<CleanedLink | null> {
  const [row] = await executor.execute<
    LinkSummary & { original: string; removals: string }
  >(
    `SELECT ${SUMMARY_COLUMNS}, original, removals FROM cleaned_links
     WHERE id = ? AND deleted_at IS NULL`,
    [linkId],
  );
  return row ? { ...row, removals: JSON.parse(row.removals) } : null;
}

export function listLinks(
  executor: SqlExecutor,
  searchTerms: string[],
  limit: number,
): Promise<LinkSummary[]> {
  return executor.execute<LinkSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM cleaned_links AS link
     WHERE deleted_at IS NULL AND ${createSearchCondition('link', searchTerms)}
     ORDER BY pinned_at DESC, created_at DESC, id DESC LIMIT ?`,
    [...createSearchPatterns(searchTerms), limit],
  );
}
