import type { LiftedEntry, Timestamp } from '../types/history';
import type { SqlExecutor } from '../types/sql';
import { listItems, type ItemFilter } from './itemRepository';
import { listLinks } from './linkRepository';

function compareNewestFirst(
  left: Timestamp | null,
  right: Timestamp | null,
): number {
  if (left === right) {
    return 0;
  }
  return (left ?? '') > (right ?? '') ? -1 : 1;
}

/** Cleaned links and detected items as one list: pinned first, then the newest. */
export async function listLiftedEntries(
  executor: SqlExecutor,
  filter: ItemFilter,
  limit: number,
): Promise<LiftedEntry[]> {
  const includesLinks = filter.kind === null || filter.kind === 'url';
  const [links, items] = await Promise.all([
    includesLinks ? listLinks(executor, filter.searchTerms, limit) : [],
    listItems(executor, filter, limit),
  ]);
  return [...links, ...items]
    .sort(
      (left, right) =>
        compareNewestFirst(left.pinnedAt, right.pinnedAt) ||
        compareNewestFirst(left.createdAt, right.createdAt),
    )
    .slice(0, limit);
}
