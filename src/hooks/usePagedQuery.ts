import { useCallback, useState } from 'react';
import { PAGE_SIZE } from '../repositories/pageSize';
import type { SqlExecutor } from '../types/sql';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

export type PagedQuery<Row> = LiveQuery<{
  rows: Row[];
  isFiltered: boolean;
}> & {
  loadNextPage(): void;
};

/**
 * A live list that grows by a page as the user scrolls, and returns to one
 * page when `listRows` changes. `isFiltered` is returned with the rows that it
 * applied to, so that an empty result is never explained by a newer filter.
 */
export function usePagedQuery<Row>(
  listRows: (executor: SqlExecutor, limit: number) => Promise<Row[]>,
  isFiltered: boolean,
): PagedQuery<Row> {
  const [paging, setPaging] = useState({ listRows, limit: PAGE_SIZE });
  const limit = paging.listRows === listRows ? paging.limit : PAGE_SIZE;

  const query = useLiveQuery(
    useCallback(
      async executor => ({ rows: await listRows(executor, limit), isFiltered }),
      [isFiltered, limit, listRows],
    ),
  );

  function loadNextPage(): void {
    if (query.status === 'ready' && query.data.rows.length === limit) {
      setPaging({ listRows, limit: limit + PAGE_SIZE });
    }
  }

  return { ...query, loadNextPage };
}
